// At four bytes a character, the whole name stays under the file systems' 255 bytes.
const MAX_LABEL_LENGTH = 50;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** Returns a file name without extension, of only letters, digits, hyphens and underscores. */
export function buildFileStem({ title, patientName, period: { firstDay, lastDay } }) {
  const label = [...`${title} ${patientName}`].slice(0, MAX_LABEL_LENGTH).join('');
  return `Isletta-${label.match(WORD_PATTERN).join('-')}_${firstDay}_${lastDay}`;
}
