import { string } from 'yup';

import { isAmbiguousDecimal, parseDecimal, roundToDecimals } from '../../domain/numbers';

/** Returns the translated reason why `text` is not a number within `limits`, or null if it is. */
export function findDecimalError(t, text, { limits: { min, max, decimalCount }, unit }) {
  const rangeMessage = t('common.validation.range', { min, max, unit });
  if (text.trim() === '') return rangeMessage;
  if (isAmbiguousDecimal(text)) return t('common.validation.ambiguous', { text: text.trim() });
  const value = parseDecimal(text);
  if (value === null) return t('common.validation.notANumber');
  if (value < min || value > max) return rangeMessage;
  if (roundToDecimals(value, decimalCount) === value) return null;
  return t('common.validation.decimalCount', { count: decimalCount });
}

/** A yup schema for a typed number. The form keeps the text; convert it with parseDecimal. */
export function createDecimalSchema(t, options) {
  return string().test((text, context) => {
    const message = findDecimalError(t, text ?? '', options);
    return message === null || context.createError({ message: () => message });
  });
}
