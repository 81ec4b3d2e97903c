import 'moment/locale/zh-cn';

import moment from 'moment';

import { floorPercent } from '../domain/numbers';
import { DAY_MS, getEntryClockMs, HOUR_MS, MINUTE_MS } from '../domain/time';

export const MISSING_VALUE = '–';

function formatMoment(t, value, formatName) {
  return value.locale(t('common.formats.momentLocale')).format(t(`common.formats.${formatName}`));
}

/** Formats a plain date. `formatName` is a key of `common.formats`. */
export function formatDay(t, day, formatName = 'weekday') {
  return formatMoment(t, moment.utc(day), formatName);
}

/** Formats an instant in this phone's time zone. */
export function formatInstant(t, instant, formatName = 'dateTime') {
  return formatMoment(t, moment(instant), formatName);
}

/** Formats the patient's local clock time at the entry. */
export function formatEntryTime(entry) {
  return new Date(getEntryClockMs(entry)).toISOString().slice(11, 16);
}

/** Formats a whole `hour` from 0 to 24 as a clock time. */
export function formatHour(hour) {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function formatDayRange(t, { firstDay, lastDay }) {
  return `${formatDay(t, firstDay, 'short')} – ${formatDay(t, lastDay, 'short')}`;
}

export function formatTimeInRange(inRangePercent) {
  if (inRangePercent > 0 && inRangePercent < 1) return '<1%';
  return inRangePercent === null ? MISSING_VALUE : `${floorPercent(inRangePercent)}%`;
}

/** Formats a percentage outside the range. A single low is never displayed as 0%. */
export function formatTimeOutOfRange(percent) {
  return percent > 0 && percent < 1 ? '<1%' : `${Math.round(percent)}%`;
}

/** Formats to one decimal, rounded down so that it agrees with formatTimeInRange. */
export function formatBandPercent(percent) {
  return percent > 0 && percent < 0.1
    ? '<0.1%'
    : `${(floorPercent(percent * 10) / 10).toFixed(1)}%`;
}

/** Formats the time since `instant`. Minutes are kept for hours, since insulin acts that long. */
export function formatAge(t, instant, now) {
  const ageMs = now - new Date(instant);
  const hours = Math.floor(ageMs / HOUR_MS);
  const minutes = Math.floor((ageMs % HOUR_MS) / MINUTE_MS);
  if (ageMs < MINUTE_MS) return t('common.age.justNow');
  if (hours === 0) return t('common.age.minutes', { minutes });
  if (hours < 6 && minutes > 0) return t('common.age.hoursMinutes', { hours, minutes });
  if (hours < 48) return t('common.age.hours', { hours });
  return t('common.age.days', { days: Math.floor(ageMs / DAY_MS) });
}

/** Joins the truthy `details` into one caption. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}
