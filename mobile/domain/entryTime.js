import { convertDayToDate, createEntryTime, MINUTE_MS } from './time';

// The platform's picker works in this phone's time zone, but an entry is shown and edited in the
// patient's clock time. A "picker date" is a Date whose local fields equal that clock time.

export function convertToPickerDate({ time, utcOffsetMinutes }) {
  const clockTime = new Date(Date.parse(time) + utcOffsetMinutes * MINUTE_MS);
  return new Date(
    clockTime.getUTCFullYear(),
    clockTime.getUTCMonth(),
    clockTime.getUTCDate(),
    clockTime.getUTCHours(),
    clockTime.getUTCMinutes(),
  );
}

function isInDeviceTimeZone({ time, utcOffsetMinutes }) {
  return createEntryTime(new Date(time)).utcOffsetMinutes === utcOffsetMinutes;
}

/** Returns the current instant as a picker date in the time zone of `entryTime`. */
export function getLatestPickerDate(entryTime, now) {
  if (isInDeviceTimeZone(entryTime)) return now;
  return convertToPickerDate({ ...entryTime, time: now.toISOString() });
}

/** Returns the entry time for `pickerDate`. An entry from another time zone keeps its offset. */
export function convertFromPickerDate(pickerDate, previousEntryTime) {
  if (isInDeviceTimeZone(previousEntryTime)) return createEntryTime(pickerDate);
  const { utcOffsetMinutes } = previousEntryTime;
  const shiftMs = (pickerDate.getTimezoneOffset() + utcOffsetMinutes) * MINUTE_MS;
  return { time: new Date(pickerDate - shiftMs).toISOString(), utcOffsetMinutes };
}

/** Returns the entry time on `day` at the clock time of `now`. */
export function createEntryTimeOnDay(day, now) {
  const date = convertDayToDate(day);
  date.setHours(now.getHours(), now.getMinutes());
  return createEntryTime(date);
}
