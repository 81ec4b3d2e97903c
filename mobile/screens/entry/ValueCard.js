import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getValueRules } from './entryForm';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { findDecimalError } from '../../components/form/decimalSchema';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/form/Input';
import { InputFrame } from '../../components/form/InputFrame';
import { Row } from '../../components/Layout';
import { RangePill } from '../../components/log/RangePill';
import { Text } from '../../components/Text';
import { convertToMmol } from '../../domain/glucose/units';
import { parseDecimal } from '../../domain/numbers';

const INSULIN_KINDS = ['rapid', 'basal'];

export function ValueCard({ control, type, profile }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'value' });
  const rules = getValueRules(t, type, profile);
  const label = t(`entry.valueLabels.${type}`);
  const isValidReading = type === 'glucose' && !findDecimalError(t, value, rules);
  return (
    <Card>
      <Field label={label} error={error?.message}>
        <InputFrame borderColor="primary" hasError={Boolean(error)} style={styles.frame}>
          <Input
            ref={ref}
            aria-label={label}
            variant="display"
            value={value}
            onChangeText={onChange}
            inputMode="decimal"
            autoFocus={value === ''}
            style={styles.input}
          />
          <Text variant="bodyStrong" color="textMuted" style={styles.unit}>
            {rules.unit}
          </Text>
        </InputFrame>
      </Field>
      {isValidReading && (
        <Row>
          <RangePill
            glucoseMmol={convertToMmol(parseDecimal(value), profile.unit)}
            profile={profile}
          />
        </Row>
      )}
      {type === 'insulin' && (
        <ChoiceField
          control={control}
          name="insulinKind"
          label={t('entry.insulinKind')}
          options={INSULIN_KINDS.map((kind) => ({
            value: kind,
            label: t(`common.insulinKinds.${kind}`),
          }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 2 },
  input: { flex: 3, textAlign: 'right' },
  unit: { flex: 2, marginTop: 24 },
});
