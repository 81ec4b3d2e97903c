import { DAY_MS, MINUTE_MS } from '../time';

const CITY_ZONE_PATTERN = /^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

// Required on first use, to keep it out of app start. This build is a fifth of the full data's size.
const loadTimeZones = () =>
  require('moment-timezone/builds/moment-timezone-with-data-1970-2030').tz;

export function getDeviceTimeZone() {
  const ignoreCache = true;
  return loadTimeZones().guess(ignoreCache);
}

export function listTimeZones() {
  return [
    ...loadTimeZones()
      .names()
      .filter((name) => CITY_ZONE_PATTERN.test(name)),
    'UTC',
  ];
}

export function getUtcOffsetMinutes(timeZone, timeMs) {
  // Zone offsets are positive west of UTC. Subtracting from zero does not give -0.
  return 0 - Math.round(loadTimeZones().zone(timeZone).utcOffset(timeMs));
}

/** Finds the UTC offset of clock times, which are timestamps whose UTC fields are local time. */
export class OffsetResolver {
  constructor(timeZone) {
    if (!loadTimeZones().zone(timeZone)) throw new RangeError(`timeZone "${timeZone}" is unknown`);
    this.timeZone = timeZone;
    this.offsetsByDayNumber = new Map();
  }

  /** Returns one offset, or two, in order of occurrence, if the clocks went back over `clockMs`. */
  listOffsets(clockMs) {
    const offsets = this.listOffsetsAroundDay(Math.floor(clockMs / DAY_MS));
    if (offsets.length === 1) return offsets;
    const validOffsets = offsets.filter(
      (offset) => getUtcOffsetMinutes(this.timeZone, clockMs - offset * MINUTE_MS) === offset,
    );
    // A time that the clocks skipped comes from a device that had not been put forward yet.
    return validOffsets.length > 0 ? validOffsets : offsets.slice(0, 1);
  }

  /** Searching a zone's transitions is slow, so it is done once a day instead of once a row. */
  listOffsetsAroundDay(dayNumber) {
    if (!this.offsetsByDayNumber.has(dayNumber)) {
      const offsets = [dayNumber - 1, dayNumber + 2].map((boundary) =>
        getUtcOffsetMinutes(this.timeZone, boundary * DAY_MS),
      );
      this.offsetsByDayNumber.set(dayNumber, [...new Set(offsets)]);
    }
    return this.offsetsByDayNumber.get(dayNumber);
  }
}
