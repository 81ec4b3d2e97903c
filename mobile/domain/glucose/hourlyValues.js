import { getEntryClockMs, HOUR_MS } from '../time';

/**
 * Returns one row for each of the patient's days that has readings. A row is 24 lists of mmol/L,
 * indexed by clock hour. Parsing times dominates an analysis, so its figures share this table.
 */
export function groupValuesByDayAndHour(readings) {
  const rowsByDayNumber = new Map();
  for (const reading of readings) {
    const hourNumber = Math.floor(getEntryClockMs(reading) / HOUR_MS);
    const dayNumber = Math.floor(hourNumber / 24);
    let row = rowsByDayNumber.get(dayNumber);
    if (!row) {
      row = Array.from({ length: 24 }, () => []);
      rowsByDayNumber.set(dayNumber, row);
    }
    row[hourNumber - dayNumber * 24].push(reading.glucoseMmol);
  }
  return [...rowsByDayNumber.values()];
}
