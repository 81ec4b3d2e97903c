import { groupEntriesByDay } from '../domain/entries';
import { listDays } from '../domain/time';

/**
 * Returns a value for LogSourceContext that calls `fetchEntries(firstDay, lastDay)`. The views ask
 * for overlapping ranges, so it keeps the days that it has fetched, in memory only.
 */
export function createRemoteLogSource(fetchEntries) {
  const requestsByDay = new Map();

  function requestDays(days) {
    const request = fetchEntries(days[0], days.at(-1)).then(groupEntriesByDay);
    for (const day of days) requestsByDay.set(day, request);
    request.catch(() => days.forEach((day) => requestsByDay.delete(day)));
  }

  async function readDay(day) {
    const entriesByDay = await requestsByDay.get(day);
    return entriesByDay.get(day) ?? [];
  }

  async function listEntries(firstDay, lastDay) {
    const days = listDays(firstDay, lastDay);
    const missingDays = days.filter((day) => !requestsByDay.has(day));
    if (missingDays.length > 0) requestDays(missingDays);
    return (await Promise.all(days.map(readDay))).flat();
  }

  return { listEntries };
}
