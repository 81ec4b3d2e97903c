// A "day" is a plain date, YYYY-MM-DD, with no time zone.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function getUtcDay(timeMs) {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns the `time` and `utcOffsetMinutes` of an entry made on this phone at `date`. */
export function createEntryTime(date) {
  // Subtracting from zero, unlike negating, does not give -0 in UTC.
  return { time: date.toISOString(), utcOffsetMinutes: 0 - date.getTimezoneOffset() };
}

/** Returns the timestamp whose UTC fields are the patient's local date and time at the entry. */
export function getEntryClockMs({ time, utcOffsetMinutes }) {
  return Date.parse(time) + utcOffsetMinutes * MINUTE_MS;
}

/** Returns the patient's local day at the entry, whatever the viewer's time zone. */
export function getEntryDay(entry) {
  return getUtcDay(getEntryClockMs(entry));
}

/** Returns the patient's local time of day in hours: 13.5 for 13:30. */
export function getEntryHour(entry) {
  const clockMs = getEntryClockMs(entry);
  return (clockMs - Math.floor(clockMs / DAY_MS) * DAY_MS) / HOUR_MS;
}

/** Returns the day of `date` in this phone's time zone. */
export function getLocalDay(date) {
  return getEntryDay(createEntryTime(date));
}

/** Returns noon of `day` in this phone's time zone. Daylight saving can skip midnight. */
export function convertDayToDate(day) {
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  return new Date(year, month - 1, dayOfMonth, 12);
}

export function addDays(day, dayCount) {
  return getUtcDay(Date.parse(day) + dayCount * DAY_MS);
}

export function countDaysBetween(firstDay, lastDay) {
  return (Date.parse(lastDay) - Date.parse(firstDay)) / DAY_MS;
}

/** Lists the days from `firstDay` to `lastDay`, both included. */
export function listDays(firstDay, lastDay) {
  const length = countDaysBetween(firstDay, lastDay) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDay, index));
}

/** Returns the first and last day of the month that contains `day`. */
export function getMonthRange(day) {
  const [year, month] = day.split('-').map(Number);
  return {
    firstDay: getUtcDay(Date.UTC(year, month - 1, 1)),
    lastDay: getUtcDay(Date.UTC(year, month, 0)),
  };
}
