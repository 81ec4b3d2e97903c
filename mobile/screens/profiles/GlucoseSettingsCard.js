import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { convertFormUnit, DEFAULT_TARGET_RANGE, TARGET_FIELD_NAMES } from './profileForm';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { formatGlucose, GLUCOSE_UNITS } from '../../domain/glucose/units';

export function GlucoseSettingsCard({ form: { control, getValues, setValue, trigger } }) {
  const { t } = useTranslation();
  const unit = useWatch({ control, name: 'unit' });

  function convertTargets(newUnit, previousUnit) {
    const newValues = convertFormUnit({ ...getValues(), unit: previousUnit }, newUnit);
    for (const name of [...TARGET_FIELD_NAMES, 'exactTargets']) setValue(name, newValues[name]);
    trigger(TARGET_FIELD_NAMES);
  }

  return (
    <Card title={t('profiles.form.glucoseTitle')}>
      <ChoiceField
        control={control}
        name="unit"
        label={t('profiles.form.unit')}
        options={GLUCOSE_UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
        onChange={convertTargets}
      />
      <Row gap="md" align="flex-start">
        {TARGET_FIELD_NAMES.map((name) => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={t(`profiles.form.${name}`)}
            unit={t(`common.units.${unit}`)}
            inputMode="decimal"
            style={styles.target}
          />
        ))}
      </Row>
      <Text variant="caption" color="textMuted">
        {t('profiles.form.targetHint', {
          low: formatGlucose(DEFAULT_TARGET_RANGE.targetLow, unit),
          high: formatGlucose(DEFAULT_TARGET_RANGE.targetHigh, unit),
          unit: t(`common.units.${unit}`),
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
});
