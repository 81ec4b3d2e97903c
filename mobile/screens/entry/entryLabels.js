import { getEntryDay, getLocalDay } from '../../domain/time';
import { formatEntryQuantity } from '../../locales/entryFormatters';
import { formatDay, formatEntryTime } from '../../locales/formatters';

/** Returns text such as "5.6 mmol/L + 45 g"; empty if no entry has a quantity. */
export function formatEntryValues(t, entries, glucoseUnit) {
  return entries
    .map((entry) => formatEntryQuantity(t, entry, glucoseUnit))
    .filter(Boolean)
    .map(({ value, unit }) => (unit ? `${value} ${unit}` : value))
    .join(' + ');
}

export function formatDayAndTime(t, entryTime, now) {
  const day = getEntryDay(entryTime);
  const time = formatEntryTime(entryTime);
  if (day === getLocalDay(now)) return t('entry.time.todayAt', { time });
  return `${formatDay(t, day, 'short')} ${time}`;
}
