import { findNewestEntry } from '../entries';
import { addDays, DAY_MS, getEntryDay, getLocalDay } from '../time';

// UTC offsets span 26 hours, so two clocks can be two dates apart.
const MAX_DAY_DIFFERENCE = 2;

/** Loads the newest entry and the last day with entries, among the days around `viewerDay`. */
export async function loadLogEnd(logSource, viewerDay) {
  const entries = await logSource.listEntries(
    addDays(viewerDay, -MAX_DAY_DIFFERENCE),
    addDays(viewerDay, MAX_DAY_DIFFERENCE),
  );
  if (entries.length === 0) return null;
  return { newestEntry: findNewestEntry(entries), lastEntryDay: getEntryDay(entries.at(-1)) };
}

/**
 * Returns the patient's `today`, and the `lastDay` that the log reaches. The patient is taken to be
 * in the time zone of an entry from the last 24 hours, and otherwise in the viewer's.
 */
export function resolveLogDays(logEnd, now) {
  const viewerDay = getLocalDay(now);
  if (!logEnd) return { today: viewerDay, lastDay: viewerDay };
  const { newestEntry, lastEntryDay } = logEnd;
  const isOffsetCurrent = now - Date.parse(newestEntry.time) < DAY_MS;
  const today = isOffsetCurrent
    ? getEntryDay({ time: now.toISOString(), utcOffsetMinutes: newestEntry.utcOffsetMinutes })
    : viewerDay;
  return { today, lastDay: lastEntryDay > today ? lastEntryDay : today };
}
