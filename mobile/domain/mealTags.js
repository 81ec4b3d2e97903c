import { HOUR_MS, MINUTE_MS } from './time';

// Carbs in the last half hour are left out: that is usually the recheck after treating a low.
const AFTER_MEAL_HOURS = { min: 0.5, max: 3 };
const MIN_FASTING_HOURS = 8;
const NIGHT_END_HOUR = 5;
const MORNING_END_HOUR = 9;
const BEDTIME_START_HOUR = 20;

/**
 * Returns the likeliest meal tag at `entryTime`. `isMeal` is true if a meal is being logged with the
 * entry; `nearbyEntries` must cover the MIN_FASTING_HOURS before it.
 */
export function suggestMealTag({ entryTime, isMeal, nearbyEntries }) {
  if (isMeal) return 'beforeMeal';
  const timeMs = Date.parse(entryTime.time);
  const hour = new Date(timeMs + entryTime.utcOffsetMinutes * MINUTE_MS).getUTCHours();
  const mealAgesInHours = nearbyEntries
    .filter((entry) => entry.type === 'carbs')
    .map((entry) => (timeMs - Date.parse(entry.time)) / HOUR_MS)
    .filter((age) => age >= 0);

  if (hour < NIGHT_END_HOUR) return 'night';
  if (mealAgesInHours.some((age) => age >= AFTER_MEAL_HOURS.min && age <= AFTER_MEAL_HOURS.max)) {
    return 'afterMeal';
  }
  if (hour < MORNING_END_HOUR && mealAgesInHours.every((age) => age >= MIN_FASTING_HOURS)) {
    return 'fasting';
  }
  return hour >= BEDTIME_START_HOUR ? 'bedtime' : 'other';
}
