import { DAY_MS, MINUTE_MS } from '../time';

// Sensors store a reading every 5 or 15 minutes, so two that are closer are from different passes.
const MIN_SENSOR_INTERVAL_MS = 4.5 * MINUTE_MS;

function findSecondPassInHour(records) {
  const hasSequences = records.every(({ sequence }) => sequence > 0);
  if (hasSequences) records.sort((first, second) => first.sequence - second.sequence);
  const stepBackIndex = records.findIndex(
    (record, index) => index > 0 && record.clockMs < records[index - 1].clockMs,
  );
  if (stepBackIndex !== -1) return records.slice(stepBackIndex);

  // The file is sorted by clock time, which interleaves the passes.
  let firstPassClockMs = -Infinity;
  const secondPass = [];
  for (const record of records) {
    if (record.clockMs - firstPassClockMs < MIN_SENSOR_INTERVAL_MS) secondPass.push(record);
    else firstPassClockMs = record.clockMs;
  }
  return secondPass;
}

/**
 * Returns the set of one sensor's `records`, given in file order, that were taken during the second
 * pass through an hour that the end of daylight saving repeats.
 */
export function findSecondPassRecords(records) {
  const repeatedRecords = records.filter(({ offsets }) => offsets.length > 1);
  const isNewestFirst = records[0].clockMs > records.at(-1).clockMs;
  if (isNewestFirst) repeatedRecords.reverse();
  const getDayNumber = ({ clockMs }) => Math.floor(clockMs / DAY_MS);
  const dayNumbers = [...new Set(repeatedRecords.map(getDayNumber))];
  return new Set(
    dayNumbers.flatMap((dayNumber) =>
      findSecondPassInHour(repeatedRecords.filter((record) => getDayNumber(record) === dayNumber)),
    ),
  );
}
