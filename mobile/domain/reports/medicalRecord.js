import { loadReportEntries } from './periodEntries';
import { groupEntriesByDay, isReading } from '../entries';
import { classifyGlucose } from '../glucose/classification';
import { listLowRuns } from '../glucose/daySummary';
import { predictHba1c } from '../glucose/hba1c';
import { computeGlucoseStatistics } from '../glucose/statistics';
import { computeDailyAverage, computeTotals } from '../glucose/totals';
import { getEntryDay, getEntryHour, getMonthRange } from '../time';

const NIGHT_END_HOUR = 6;

function describeLow(readings) {
  const lowestReading = readings.reduce((lowest, reading) =>
    reading.glucoseMmol < lowest.glucoseMmol ? reading : lowest,
  );
  return {
    readings,
    lowestReading,
    day: getEntryDay(readings[0]),
    band: classifyGlucose(lowestReading.glucoseMmol),
    isAtNight: getEntryHour(readings[0]) < NIGHT_END_HOUR,
  };
}

function summarizePeriod({ firstDay, lastDay }, { entriesByDay, lows, profile }) {
  const isInPeriod = (day) => day >= firstDay && day <= lastDay;
  const dailyEntries = [...entriesByDay.keys()]
    .filter(isInPeriod)
    .map((day) => entriesByDay.get(day));
  const entries = [].concat(...dailyEntries);
  const readings = entries.filter(isReading);
  const dailyTotals = dailyEntries.map(computeTotals);
  return {
    firstDay,
    readingDayCount: dailyEntries.filter((dayEntries) => dayEntries.some(isReading)).length,
    statistics: computeGlucoseStatistics(readings, profile),
    hba1c: predictHba1c(readings),
    lowCount: lows.filter(({ day }) => isInPeriod(day)).length,
    totals: computeTotals(entries),
    dailyInsulin: computeDailyAverage(dailyTotals, 'insulinUnits'),
    dailyCarbs: computeDailyAverage(dailyTotals, 'carbsG'),
  };
}

/**
 * Loads the figures of a medical record: `overall`, and the same for each of the `months` that have
 * entries. A low belongs to the month in which it starts. Lists are oldest first.
 */
export async function loadMedicalRecord(repository, { period, profile }) {
  const entries = await loadReportEntries(repository, period);
  const entriesByDay = groupEntriesByDay(entries);
  const lows = listLowRuns(entries.filter(isReading)).map(describeLow);
  const log = { entriesByDay, lows, profile };
  const monthFirstDays = new Set(
    [...entriesByDay.keys()].map((day) => getMonthRange(day).firstDay),
  );
  return {
    overall: summarizePeriod(period, log),
    months: [...monthFirstDays].map((day) => summarizePeriod(getMonthRange(day), log)),
    lows,
    ketoneTests: entries.filter((entry) => entry.type === 'ketones'),
  };
}
