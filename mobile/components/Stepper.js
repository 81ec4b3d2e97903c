import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { findDecimalError } from './form/decimalSchema';
import { Input } from './form/Input';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '../constants/theme';
import { parseDecimal, roundToDecimals } from '../domain/numbers';

/**
 * Minus, a typeable number and plus. The buttons move to the next multiple of `step` within
 * `limits` (`{ min, max, decimalCount }`). Invalid text calls `onChange(null, errorMessage)`, so
 * that a stale number is never used. `background` is a key of the theme's colours.
 */
export function Stepper({
  label,
  value,
  onChange,
  step,
  limits,
  unit = '',
  background = 'neutralTint',
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [text, setText] = useState(String(value ?? ''));
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== null && value !== parseDecimal(text)) setText(String(value));
  }

  function handleChangeText(newText) {
    const errorMessage = findDecimalError(t, newText, { limits, unit });
    setText(newText);
    onChange(errorMessage ? null : parseDecimal(newText), errorMessage);
  }

  const stepCount = roundToDecimals((value ?? 0) / step, 6);
  const lowerValue = roundToDecimals((Math.ceil(stepCount) - 1) * step, limits.decimalCount);
  const higherValue = roundToDecimals((Math.floor(stepCount) + 1) * step, limits.decimalCount);
  const appearance = {
    backgroundColor: colors[background],
    borderColor: colors[value === null ? 'danger' : background],
  };
  return (
    <Row style={[styles.frame, appearance]}>
      <IconButton
        icon="remove"
        label={t('foods.stepper.decrease', { label })}
        disabled={lowerValue < limits.min}
        onPress={() => onChange(lowerValue, null)}
      />
      <Row style={[styles.value, { width: MIN_TOUCH_SIZE * Math.min(fontScale, 2) }]}>
        <Input
          variant="bodyStrong"
          aria-label={label}
          value={text}
          onChangeText={handleChangeText}
          inputMode="decimal"
          selectTextOnFocus
          style={styles.input}
        />
      </Row>
      {unit ? (
        <Text variant="label" color="textMuted">
          {unit}
        </Text>
      ) : null}
      <IconButton
        icon="add"
        label={t('foods.stepper.increase', { label })}
        disabled={higherValue > limits.max}
        onPress={() => onChange(higherValue, null)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, borderRadius: RADIUS.full, borderWidth: 1.5 },
  value: { alignSelf: 'stretch' },
  input: { paddingHorizontal: 0, paddingVertical: 0, textAlign: 'center' },
});
