// A cursor is the `{ position, clockMs }` of the last record that an import has dealt with.

export function isCursorRecord(record, cursor) {
  return record.position === cursor?.position && record.clockMs === cursor.clockMs;
}

export function comparePositions(first, second) {
  return first.position - second.position;
}

/** Returns those `records` of an unfinished transfer before which none can be missing. */
function listContiguousRecords(records, cursor) {
  const startsAtCursor = !cursor || records.some((record) => isCursorRecord(record, cursor));
  const isAscending = records.every(
    (record, index) => index === 0 || record.position > records[index - 1].position,
  );
  // The last one can be a sensor's live reading, far ahead of the stored records.
  return startsAtCursor && isAscending ? records.slice(0, -1) : [];
}

/** Returns the cursor after `records`, in order of arrival. It never passes a missing record. */
export function advanceCursor(cursor, { records, isComplete, malformedPacketCount }) {
  if (malformedPacketCount > 0) return cursor;
  const candidates = isComplete
    ? [...records].sort(comparePositions)
    : listContiguousRecords(records, cursor);
  const incompleteIndex = candidates.findIndex(({ skipReason }) => skipReason === 'incomplete');
  const lastRecord = incompleteIndex === -1 ? candidates.at(-1) : candidates[incompleteIndex - 1];
  return lastRecord ? { position: lastRecord.position, clockMs: lastRecord.clockMs } : cursor;
}
