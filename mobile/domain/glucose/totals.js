import { groupEntriesByDay, isReading } from '../entries';
import { CARBS_LIMITS, INSULIN_LIMITS } from '../limits';
import { computeMean, computeSum, roundToDecimals } from '../numbers';

function sumField(entries, fieldName, { decimalCount }) {
  return roundToDecimals(computeSum(entries.map((entry) => entry[fieldName])), decimalCount);
}

/** Returns `{ carbsG, insulinUnits, rapidUnits, basalUnits }`, free of floating-point residue. */
export function computeTotals(entries) {
  const meals = entries.filter((entry) => entry.type === 'carbs');
  const doses = entries.filter((entry) => entry.type === 'insulin');
  const sumUnits = (selectedDoses) => sumField(selectedDoses, 'insulinUnits', INSULIN_LIMITS);
  return {
    carbsG: sumField(meals, 'carbsG', CARBS_LIMITS),
    insulinUnits: sumUnits(doses),
    rapidUnits: sumUnits(doses.filter((dose) => dose.insulinKind === 'rapid')),
    basalUnits: sumUnits(doses.filter((dose) => dose.insulinKind === 'basal')),
  };
}

/** Returns `{ day, ...totals }` for each of `days`. */
export function computeDailyTotals(entries, days) {
  const entriesByDay = groupEntriesByDay(entries.filter((entry) => !isReading(entry)));
  return days.map((day) => ({ day, ...computeTotals(entriesByDay.get(day) ?? []) }));
}

/** Averages `fieldName` over the days that have any, since an unlogged day is not a day of zero. */
export function computeDailyAverage(dailyTotals, fieldName) {
  const amounts = dailyTotals.map((totals) => totals[fieldName]).filter((amount) => amount > 0);
  return { average: computeMean(amounts), dayCount: amounts.length };
}
