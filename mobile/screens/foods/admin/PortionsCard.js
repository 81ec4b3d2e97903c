import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NEW_PORTION_VALUES } from './libraryFoodForm';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { MAX_PORTION_COUNT } from '../../../domain/foods/limits';
import { GramsField } from '../GramsFields';

function PortionFields({ control, index, onRemove }) {
  const { t } = useTranslation();
  const path = `portions.${index}`;
  const title = t('foods.admin.portionNumber', { number: index + 1 });
  const { field: approximateField } = useController({ control, name: `${path}.isApproximate` });
  return (
    <Column gap="sm" role="group" aria-label={title}>
      <Divider />
      <Row justify="space-between">
        <Text variant="bodyStrong">{title}</Text>
        <IconButton
          icon="trash-outline"
          color="textMuted"
          label={t('foods.remove', { name: title })}
          onPress={onRemove}
        />
      </Row>
      <Row align="flex-start">
        <TextField
          control={control}
          name={`${path}.name`}
          label={t('foods.admin.inEnglish')}
          autoCapitalize="none"
          style={styles.field}
        />
        <TextField
          control={control}
          name={`${path}.nameZh`}
          label={t('foods.admin.inChinese')}
          style={styles.field}
        />
      </Row>
      <GramsField control={control} name={`${path}.grams`} label={t('foods.admin.portionWeight')} />
      <SwitchRow
        title={t('foods.admin.isApproximate')}
        value={approximateField.value}
        onValueChange={approximateField.onChange}
      />
    </Column>
  );
}

export function PortionsCard({ control }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'portions' });
  return (
    <Card title={t('foods.admin.portions')} subtitle={t('foods.admin.portionsHint')}>
      {fields.map((field, index) => (
        <PortionFields
          key={field.id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_PORTION_COUNT && (
        <Button
          isCompact
          variant="tinted"
          icon="add"
          label={t('foods.admin.addPortion')}
          onPress={() => append(NEW_PORTION_VALUES)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
