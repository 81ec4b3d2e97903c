import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getValueRules } from './entryForm';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/form/Input';
import { InputFrame } from '../../components/form/InputFrame';
import { Text } from '../../components/Text';

// A longer number takes the whole width, so that no digit scrolls out of view.
const MAX_CENTRED_LENGTH = 4;

/** The large number field of an entry type. `tone` colours its frame. */
export function ValueField({ control, type, tone = type }) {
  const { t } = useTranslation();
  const glucoseUnit = useWatch({ control, name: 'unit' });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: type });
  return (
    <Field error={error?.message}>
      <InputFrame borderColor={tone} hasError={Boolean(error)} style={styles.frame}>
        <Input
          ref={ref}
          aria-label={t(`entry.valueLabels.${type}`)}
          variant="display"
          value={value}
          onChangeText={onChange}
          inputMode="decimal"
          autoFocus={value === ''}
          style={styles.input}
        />
        <Text
          variant="bodyStrong"
          color="textMuted"
          style={[styles.unit, value.length <= MAX_CENTRED_LENGTH && styles.centringUnit]}
        >
          {getValueRules(t, type, glucoseUnit).unit}
        </Text>
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 2 },
  input: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  unit: { marginTop: 24 },
  centringUnit: { minWidth: '38%' },
});
