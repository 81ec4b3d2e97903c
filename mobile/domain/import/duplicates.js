import { getEntryAmount, getEntryKind } from './entryKinds';
import { roundToDecimals } from '../numbers';
import { HOUR_MS, MINUTE_MS } from '../time';

// How far two records of one event can differ. People round both the time and the amount.
const TOLERANCES_BY_KIND = {
  rapid: { timeMs: 30 * MINUTE_MS, amount: 0.5, fraction: 0.1 },
  basal: { timeMs: 3 * HOUR_MS, amount: 1, fraction: 0.1 },
  carbs: { timeMs: 30 * MINUTE_MS, amount: 5, fraction: 0.2 },
  meter: { timeMs: 10 * MINUTE_MS, amount: 0.06, fraction: 0 },
  ketones: { timeMs: 10 * MINUTE_MS, amount: 0, fraction: 0 },
};

export function canBeLoggedTwice(entry) {
  return getEntryKind(entry) in TOLERANCES_BY_KIND;
}

/** Returns `{ entry, loggedEntry, amountGap, timeGapMs }` for each plausible match of `entry`. */
export function listMatches(entry, loggedEntries) {
  const kind = getEntryKind(entry);
  const tolerance = TOLERANCES_BY_KIND[kind];
  const maxAmountGap = Math.max(tolerance.amount, tolerance.fraction * getEntryAmount(entry));
  return loggedEntries
    .filter((loggedEntry) => getEntryKind(loggedEntry) === kind)
    .map((loggedEntry) => ({
      entry,
      loggedEntry,
      amountGap: roundToDecimals(Math.abs(getEntryAmount(entry) - getEntryAmount(loggedEntry)), 4),
      timeGapMs: Math.abs(Date.parse(entry.time) - Date.parse(loggedEntry.time)),
    }))
    .filter(
      ({ amountGap, timeGapMs }) => amountGap <= maxAmountGap && timeGapMs <= tolerance.timeMs,
    );
}

/** Keeps the closest `matches`, so that one logged entry accounts for at most one of the file's. */
export function selectClosestMatches(matches) {
  const sortedMatches = [...matches].sort(
    (first, second) => first.amountGap - second.amountGap || first.timeGapMs - second.timeGapMs,
  );
  const matchedIds = new Set();
  const closestMatches = [];
  for (const match of sortedMatches) {
    if (matchedIds.has(match.entry.id) || matchedIds.has(match.loggedEntry.id)) continue;
    matchedIds.add(match.entry.id).add(match.loggedEntry.id);
    closestMatches.push(match);
  }
  return closestMatches;
}
