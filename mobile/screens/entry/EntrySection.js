import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CarbsFields } from './CarbsFields';
import { GlucoseFields } from './GlucoseFields';
import { InsulinFields } from './InsulinFields';
import { KetonesFields } from './KetonesFields';
import { ValueField } from './ValueField';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';

const FIELDS_BY_TYPE = {
  glucose: GlucoseFields,
  insulin: InsulinFields,
  carbs: CarbsFields,
  exercise: ValueField,
  ketones: KetonesFields,
};

/** The card with the fields of one entry type. With `onRemove` it has a remove button. */
export function EntrySection({ control, type, profile, editedEntry, onRemove }) {
  const { t } = useTranslation();
  if (type === 'note') {
    return (
      <Card>
        <TextField
          control={control}
          name="note"
          label={t('entry.note')}
          placeholder={t('entry.notePlaceholder')}
          multiline
          autoFocus={!editedEntry}
        />
      </Card>
    );
  }
  const Fields = FIELDS_BY_TYPE[type];
  const label = t(`entry.valueLabels.${type}`);
  return (
    <Card style={styles.card}>
      <Row style={styles.titleRow}>
        <Column fill>
          <Text variant="section" role="heading">
            {label}
          </Text>
        </Column>
        {onRemove && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('entry.removeSection', { label: t(`common.entryTypes.${type}`) })}
            onPress={onRemove}
          />
        )}
      </Row>
      <Column gap="md">
        <Fields control={control} type={type} profile={profile} editedEntry={editedEntry} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
  titleRow: { minHeight: MIN_TOUCH_SIZE, marginRight: -SPACING.sm },
});
