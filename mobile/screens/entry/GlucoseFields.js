import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { convertGlucose } from './entryConversion';
import { hasValidValue } from './entryForm';
import { ValueField } from './ValueField';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/form/Field';
import { InputFrame } from '../../components/form/InputFrame';
import { Row } from '../../components/Layout';
import { RangePill } from '../../components/log/RangePill';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { classifyForDisplay } from '../../domain/glucose/classification';
import { formatGlucoseQuantity } from '../../locales/entryFormatters';

const DEVICE_LIMITS = ['low', 'high'];

/** Returns the reading as it would be saved, or null if the input is invalid. */
function getReading(t, values, editedEntry) {
  // A device's own limit can differ from the one that the form stores for LO and HI.
  if (editedEntry?.deviceLimitExceeded === values.deviceLimit) return editedEntry;
  return hasValidValue(t, values, 'glucose') ? convertGlucose(values) : null;
}

export function GlucoseFields({ control, profile, editedEntry }) {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const { field: limitField } = useController({ control, name: 'deviceLimit' });
  const deviceLimit = limitField.value;
  const [areLimitsVisible, setAreLimitsVisible] = useState(Boolean(deviceLimit));
  const glucoseMmol = getReading(t, values, editedEntry)?.glucoseMmol;
  const tone = glucoseMmol ? classifyForDisplay(glucoseMmol, profile) : 'primary';

  function toggleLimits() {
    limitField.onChange('');
    setAreLimitsVisible(!areLimitsVisible);
  }

  return (
    <>
      {deviceLimit ? (
        <Field
          hint={t('entry.deviceLimit.hint', formatGlucoseQuantity(t, glucoseMmol, values.unit))}
        >
          <InputFrame borderColor={tone} justify="center" style={styles.limitFrame}>
            <Text variant="display" color={tone}>
              {t(`common.deviceLimits.${editedEntry?.readingKind ?? 'meter'}.${deviceLimit}`)}
            </Text>
          </InputFrame>
        </Field>
      ) : (
        <ValueField control={control} type="glucose" tone={tone} />
      )}
      <Row wrap style={styles.statusRow}>
        {glucoseMmol ? <RangePill glucoseMmol={glucoseMmol} profile={profile} /> : null}
        <Button
          isCompact
          variant="plain"
          label={t(
            areLimitsVisible ? 'entry.deviceLimit.typeNumber' : 'entry.deviceLimit.question',
          )}
          onPress={toggleLimits}
          style={styles.limitButton}
        />
      </Row>
      {areLimitsVisible && (
        <ChipGroup
          label={t('entry.deviceLimit.label')}
          value={deviceLimit}
          onChange={limitField.onChange}
          options={DEVICE_LIMITS.map((limit) => ({
            value: limit,
            label: t(`entry.deviceLimit.options.${limit}`),
          }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  limitFrame: { borderWidth: 2, paddingVertical: SPACING.md },
  statusRow: { marginVertical: -SPACING.xs },
  limitButton: { marginLeft: 'auto', paddingHorizontal: 0 },
});
