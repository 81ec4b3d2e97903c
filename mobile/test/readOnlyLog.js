import { compareEntryTimes, groupEntriesByDay } from '../domain/entries';
import { listDays } from '../domain/time';

/** The reading methods of a LogRepository that stores `entries`, which may include tombstones. */
export function createReadOnlyLog(entries) {
  const entriesByDay = groupEntriesByDay([...entries].sort(compareEntryTimes));
  return {
    listStoredDays: async () => [...entriesByDay.keys()].sort(),
    listEntries: async (firstDay, lastDay) =>
      listDays(firstDay, lastDay)
        .flatMap((day) => entriesByDay.get(day) ?? [])
        .filter(({ deleted }) => !deleted),
  };
}
