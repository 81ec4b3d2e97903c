import { buildEntry } from './factories';
import { addDays, HOUR_MS } from '../domain/time';

export const TARGET_RANGE = { targetLow: 3.9, targetHigh: 10 };

/** Builds an entry at `hour` of `day`, in UTC. */
export function buildEntryAt(day, hour, overrides) {
  return buildEntry({
    time: new Date(Date.parse(day) + Math.round(hour * HOUR_MS)).toISOString(),
    ...overrides,
  });
}

/** Builds the same readings, given as mmol/L by hour, on each of `dayCount` days from `firstDay`. */
export function buildDailyReadings(firstDay, dayCount, glucoseByHour) {
  return Array.from({ length: dayCount }, (_, index) =>
    Object.entries(glucoseByHour).map(([hour, glucoseMmol]) =>
      buildEntryAt(addDays(firstDay, index), Number(hour), { glucoseMmol }),
    ),
  ).flat();
}
