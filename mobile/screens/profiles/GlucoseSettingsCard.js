import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { convertGlucoseText, DEFAULT_TARGET_RANGE } from './profileForm';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { formatGlucose, GLUCOSE_UNITS } from '../../domain/glucose/units';

const TARGET_FIELD_NAMES = ['targetLow', 'targetHigh'];

export function GlucoseSettingsCard({ form: { control, getValues, setValue } }) {
  const { t } = useTranslation();
  const unit = useWatch({ control, name: 'unit' });

  function convertTargets(newUnit, previousUnit) {
    for (const name of TARGET_FIELD_NAMES) {
      setValue(name, convertGlucoseText(getValues(name), previousUnit, newUnit));
    }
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
