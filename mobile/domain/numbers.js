const FULL_WIDTH_DIGIT = /[０-９]/g;
const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,250" is 1250 in English and 1.25 in German.
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;

function normalizeCharacters(text) {
  return text
    .trim()
    .replace(FULL_WIDTH_DIGIT, (digit) => digit.normalize('NFKC'))
    .replace(/[．。]/g, '.')
    .replace(/，/g, ',');
}

/** Returns whether the comma in `text` could be a decimal or a thousands separator. */
export function isAmbiguousDecimal(text) {
  return AMBIGUOUS_PATTERN.test(normalizeCharacters(text));
}

/** Returns the number that `text` spells, or null if it is invalid or ambiguous. */
export function parseDecimal(text) {
  const normalizedText = normalizeCharacters(text);
  if (!DECIMAL_PATTERN.test(normalizedText) || AMBIGUOUS_PATTERN.test(normalizedText)) return null;
  return Number(normalizedText.replace(',', '.'));
}

export function roundToDecimals(value, decimalCount) {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function computeSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the arithmetic mean, or null if `values` is empty. */
export function computeMean(values) {
  return values.length === 0 ? null : computeSum(values) / values.length;
}

/** Returns `[minimum, maximum]`. Spreading into Math.max overflows the stack on a long log. */
export function computeExtent(values) {
  return [
    values.reduce((minimum, value) => Math.min(minimum, value), Infinity),
    values.reduce((maximum, value) => Math.max(maximum, value), -Infinity),
  ];
}

/** Formats `value` with at most `maxDecimalCount` decimals and no trailing zeros. */
export function formatDecimal(value, maxDecimalCount) {
  return String(roundToDecimals(value, maxDecimalCount));
}

/** Rounds down, so that 69.6% is never displayed as the 70% goal. */
export function floorPercent(percent) {
  return Math.floor(roundToDecimals(percent, 9));
}

/**
 * Returns `statistics` with below and above range rounded so that they sum to 100 with floorPercent
 * of in range, by largest remainder. A share that would become 0 keeps its fraction, to read "<1%".
 */
export function roundOutOfRangePercents(statistics) {
  const { belowRangePercent, inRangePercent, aboveRangePercent } = statistics;
  if (inRangePercent === null) return statistics;
  const outOfRangePercent = 100 - floorPercent(inRangePercent);
  const surplusPercent = outOfRangePercent - belowRangePercent - aboveRangePercent;
  const roundedBelowPercent = Math.round(belowRangePercent + surplusPercent / 2);
  return {
    ...statistics,
    belowRangePercent: roundedBelowPercent || belowRangePercent,
    aboveRangePercent: outOfRangePercent - roundedBelowPercent || aboveRangePercent,
  };
}
