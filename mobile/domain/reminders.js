import { getAlertKind } from './alerts';
import { compareEntryTimes, isReading, isSensorReading } from './entries';
import { isLowReading } from './glucose/classification';
import { addDays, getLocalDay, MINUTE_MS } from './time';

const RECHECK_DELAY_MINUTES = { lowRecheck: 15, ketoneRecheck: 120 };
// iOS keeps 64 pending notifications for an app, shared by all profiles.
export const MAX_DAILY_TIME_COUNT = 10;
const LOW_TREATMENT_WINDOW_MS = 20 * MINUTE_MS;

/**
 * One profile's settings. `afterMealMinutes` is 0 when off, and `dailyTimes` are HH:mm. `rechecks`
 * maps a key of RECHECK_DELAY_MINUTES to the result of createRecheck.
 */
export const DEFAULT_REMINDER_SETTINGS = {
  isLowRecheckAutomatic: true,
  afterMealMinutes: 0,
  dailyTimes: [],
  rechecks: {},
};

export function getReminderEntryType(kind) {
  return kind === 'ketoneRecheck' ? 'ketones' : 'glucose';
}

/** Returns the `[firstDay, lastDay]` of the entries that listReminders needs, in any time zone. */
export function getReminderDayRange(now) {
  const today = getLocalDay(now);
  return [addDays(today, -1), addDays(today, 1)];
}

function addMinutes(instant, minutes) {
  return new Date(new Date(instant).getTime() + minutes * MINUTE_MS).toISOString();
}

export function createRecheck({ kind, entry, isSaved }, now) {
  const time = addMinutes(now, RECHECK_DELAY_MINUTES[kind]);
  return {
    entryId: isSaved ? entry.id : null,
    entryTime: entry.time,
    createdAt: now.toISOString(),
    time,
  };
}

/** A recheck ends when its entry is deleted or corrected, or a later test calls for no alert. */
function isRecheckNeeded(kind, { entryId, entryTime, createdAt }, entries) {
  const isAlerting = kind === 'lowRecheck' ? isLowReading : getAlertKind;
  const tests = entries.filter((entry) => entry.type === getReminderEntryType(kind));
  const hasRecovered = tests.some(
    (entry) => entry.time > createdAt && !isSensorReading(entry) && !isAlerting(entry),
  );
  const hasCause = tests
    .filter(isAlerting)
    .some(({ id, time }) => id === entryId || time > entryTime);
  return !hasRecovered && (hasCause || !entryId);
}

function isLowTreatment(carbsEntry, entries) {
  return entries
    .filter(isReading)
    .filter(isLowReading)
    .some((reading) => {
      const delayMs = Date.parse(carbsEntry.time) - Date.parse(reading.time);
      return delayMs >= 0 && delayMs <= LOW_TREATMENT_WINDOW_MS;
    });
}

function listAfterMealReminders(afterMealMinutes, entries, userId) {
  if (afterMealMinutes === 0) return [];
  return entries
    .filter((entry) => entry.type === 'carbs' && entry.authorId === userId)
    .filter((entry) => !isLowTreatment(entry, entries))
    .sort(compareEntryTimes)
    .slice(-1)
    .map((meal) => ({ kind: 'afterMeal', time: addMinutes(meal.time, afterMealMinutes) }));
}

/**
 * Returns a profile's reminders as `{ kind, time }`, where `time` may have passed, or
 * `{ kind, dailyTime }`. They follow from the log, so an undo, edit or delete on any phone applies.
 */
export function listReminders({ settings, entries, userId }) {
  const rechecks = Object.entries(settings.rechecks)
    .filter(([kind, recheck]) => recheck && isRecheckNeeded(kind, recheck, entries))
    .map(([kind, { time }]) => ({ kind, time }));
  return [
    ...rechecks,
    ...listAfterMealReminders(settings.afterMealMinutes, entries, userId),
    ...settings.dailyTimes.map((dailyTime) => ({ kind: 'daily', dailyTime })),
  ];
}
