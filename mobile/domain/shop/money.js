// Amounts are decimal strings of yuan in JSON, and integers of fen in arithmetic.
const FEN_PER_YUAN = 100;

/** `yuan` is a decimal string or a number, with at most two decimals. */
export function convertToFen(yuan) {
  return Math.round(Number(yuan) * FEN_PER_YUAN);
}

export function convertToDecimalString(fen) {
  return (fen / FEN_PER_YUAN).toFixed(2);
}

/** Formats as ¥1,280 or ¥89.90. */
export function formatFen(fen) {
  const amount = convertToDecimalString(fen).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `¥${amount.replace(/\.00$/, '')}`;
}

export function formatYuan(yuan) {
  return formatFen(convertToFen(yuan));
}
