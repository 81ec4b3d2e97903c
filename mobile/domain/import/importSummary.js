import { ENTRY_TYPE_BY_KIND, getEntryAmount, getEntryKind } from './entryKinds';
import { findNewestEntry } from '../entries';
import { getEntryDay } from '../time';

/** Returns `{ kind, count, total, limitCount }` for each kind in `entries`. */
export function summarizeByKind(entries) {
  const summaryByKind = new Map(
    Object.keys(ENTRY_TYPE_BY_KIND).map((kind) => [
      kind,
      { kind, count: 0, total: 0, limitCount: 0 },
    ]),
  );
  for (const entry of entries) {
    const summary = summaryByKind.get(getEntryKind(entry));
    summary.count += 1;
    summary.total += getEntryAmount(entry);
    if (entry.deviceLimitExceeded) summary.limitCount += 1;
  }
  return [...summaryByKind.values()].filter(({ count }) => count > 0);
}

/** `entries` must not be empty. */
export function computeDayRange(entries) {
  const oldestEntry = entries.reduce((oldest, entry) =>
    entry.time < oldest.time ? entry : oldest,
  );
  return { firstDay: getEntryDay(oldestEntry), lastDay: getEntryDay(findNewestEntry(entries)) };
}

/** Returns `{ reason, rows }` for each reason in `skippedRows`. */
export function groupSkippedRows(skippedRows) {
  const reasons = [...new Set(skippedRows.map(({ reason }) => reason))];
  return reasons.map((reason) => ({
    reason,
    rows: skippedRows.filter((row) => row.reason === reason),
  }));
}
