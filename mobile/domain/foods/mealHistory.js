import { isReading } from '../entries';
import { isLowReading } from '../glucose/classification';
import { computeSum } from '../numbers';
import { MINUTE_MS } from '../time';

// Minutes from the meal, inclusive. The reading nearest to `target` is used.
const BASELINE_WINDOW = { start: -45, end: 10, target: 0 };
const OUTCOME_WINDOW = { start: 90, end: 150, target: 120 };
// Carbs and rapid insulin logged this close belong to the meal.
const SAME_MEAL_WINDOW = { start: -45, end: 30 };

/** Lists the time-ordered `entries` around the one at `mealIndex`, each with its `offsetMinutes`. */
function listNearbyEntries(entries, mealIndex) {
  const mealTimeMs = Date.parse(entries[mealIndex].time);
  const getOffsetMinutes = (entry) => (Date.parse(entry.time) - mealTimeMs) / MINUTE_MS;
  let startIndex = mealIndex;
  let endIndex = mealIndex;
  while (startIndex > 0 && getOffsetMinutes(entries[startIndex - 1]) >= BASELINE_WINDOW.start) {
    startIndex -= 1;
  }
  while (endIndex < entries.length && getOffsetMinutes(entries[endIndex]) <= OUTCOME_WINDOW.end) {
    endIndex += 1;
  }
  return entries
    .slice(startIndex, endIndex)
    .map((entry) => ({ ...entry, offsetMinutes: getOffsetMinutes(entry) }));
}

function filterByWindow(entries, { start, end }) {
  return entries.filter(({ offsetMinutes }) => offsetMinutes >= start && offsetMinutes <= end);
}

function findNearestReading(readings, window) {
  const getDistance = (reading) => Math.abs(reading.offsetMinutes - window.target);
  return filterByWindow(readings, window).sort(
    (first, second) => getDistance(first) - getDistance(second),
  )[0];
}

function sumField(entries, fieldName) {
  return computeSum(entries.map((entry) => entry[fieldName]));
}

function computeMealOutcome(nearbyEntries) {
  const readings = nearbyEntries.filter(isReading);
  const carbsEntries = nearbyEntries.filter((entry) => entry.type === 'carbs');
  const rapidDoses = nearbyEntries.filter((entry) => entry.insulinKind === 'rapid');
  const baseline = findNearestReading(readings, BASELINE_WINDOW);
  const outcome = findNearestReading(readings, OUTCOME_WINDOW);
  const isMeasurable =
    baseline &&
    outcome &&
    !carbsEntries.some(
      ({ offsetMinutes }) =>
        offsetMinutes > SAME_MEAL_WINDOW.end && offsetMinutes < outcome.offsetMinutes,
    );
  return {
    changeMmol: isMeasurable ? outcome.glucoseMmol - baseline.glucoseMmol : null,
    carbsG: sumField(filterByWindow(carbsEntries, SAME_MEAL_WINDOW), 'carbsG'),
    insulinUnits: sumField(filterByWindow(rapidDoses, SAME_MEAL_WINDOW), 'insulinUnits'),
    hasLow: readings.some(
      (reading) => reading.offsetMinutes > SAME_MEAL_WINDOW.end && isLowReading(reading),
    ),
  };
}

/** Lists the meals in time-ordered `entries` that name their foods, newest first. */
export function listPastMeals(entries) {
  const meals = entries.flatMap((entry, index) => {
    if (!entry.mealItems) return [];
    const foodIds = [...new Set(entry.mealItems.flatMap((item) => item.foodId ?? []))];
    return { foodIds, ...computeMealOutcome(listNearbyEntries(entries, index)) };
  });
  return meals.reverse();
}

export function listRecentFoodIds(pastMeals) {
  return [...new Set(pastMeals.flatMap((meal) => meal.foodIds))];
}

export function countMealsByFoodId(pastMeals) {
  const counts = {};
  for (const foodId of pastMeals.flatMap((meal) => meal.foodIds)) {
    counts[foodId] = (counts[foodId] ?? 0) + 1;
  }
  return counts;
}

function computeMedian(meals, fieldName) {
  if (meals.length === 0) return null;
  const values = meals.map((meal) => meal[fieldName]).sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return (values[Math.floor(middleIndex)] + values[Math.ceil(middleIndex)]) / 2;
}

/**
 * Summarises the `pastMeals` that contain `foodId`; a median without data is null. `lowCount` covers
 * every meal, because treating a low makes that meal's glucose change unmeasurable.
 */
export function summarizeFoodHistory(pastMeals, foodId) {
  const meals = pastMeals.filter((meal) => meal.foodIds.includes(foodId));
  const measuredMeals = meals.filter((meal) => meal.changeMmol !== null);
  const insulinMeals = measuredMeals.filter((meal) => meal.insulinUnits > 0);
  return {
    mealCount: meals.length,
    lowCount: meals.filter((meal) => meal.hasLow).length,
    measuredMealCount: measuredMeals.length,
    medianChangeMmol: computeMedian(measuredMeals, 'changeMmol'),
    insulinMealCount: insulinMeals.length,
    medianInsulinUnits: computeMedian(insulinMeals, 'insulinUnits'),
    medianCarbsG: computeMedian(insulinMeals, 'carbsG'),
  };
}
