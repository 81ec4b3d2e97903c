import { getRecentHba1cFirstDay, predictRecentHba1c } from './hba1c';
import { computeGlucoseStatistics } from './statistics';
import { findNewestEntry, groupEntriesByDay, isReading } from '../entries';
import { addDays, listDays } from '../time';

/** Loads what Home shows. It reads 30 days, and further back only for the latest reading. */
export async function loadHomeSummary(repository, { today, lastDay, targetRange }) {
  const entries = await repository.listEntries(getRecentHba1cFirstDay(lastDay), lastDay);
  const readings = entries.filter(isReading);
  const entriesByDay = groupEntriesByDay(entries);
  const getDayEntries = (day) => entriesByDay.get(day) ?? [];
  return {
    latestReading: findNewestEntry(readings) ?? (await repository.findLatestEntry(isReading)),
    lastInsulin: findNewestEntry(entries.filter((entry) => entry.type === 'insulin')),
    recentEntries: listDays(addDays(today, -1), lastDay).flatMap(getDayEntries),
    todayStatistics: computeGlucoseStatistics(getDayEntries(today).filter(isReading), targetRange),
    hba1c: predictRecentHba1c(readings),
  };
}
