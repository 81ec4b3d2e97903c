import { getEntryDay, getLocalDay } from '../../domain/time';
import { formatEntryQuantity } from '../../locales/entryFormatters';
import { formatDay, formatEntryTime } from '../../locales/formatters';

const NO_BREAK_SPACE = '\u00a0';

/** Returns text such as "5.6 mmol/L + 45 g"; empty if no entry has a quantity. */
export function formatEntryValues(t, entries, glucoseUnit) {
  return entries
    .map((entry) => formatEntryQuantity(t, entry, glucoseUnit))
    .filter(Boolean)
    .map(({ value, unit }) => (unit ? `${value}${NO_BREAK_SPACE}${unit}` : value))
    .join(' + ');
}

export function formatDayAndTime(t, entryTime, now) {
  const day = getEntryDay(entryTime);
  const dayText = day === getLocalDay(now) ? t('common.today') : formatDay(t, day, 'short');
  return `${dayText} ${formatEntryTime(entryTime)}`;
}
