import {
  countMealsByFoodId,
  listPastMeals,
  listRecentFoodIds,
  summarizeFoodHistory,
} from './mealHistory';
import { buildEntry } from '../../test/factories';
import { MINUTE_MS } from '../time';

const DAY_MINUTES = 1440;

const getTime = (minutes) => new Date(Date.UTC(2026, 0, 5, 12) + minutes * MINUTE_MS).toISOString();
const buildReading = (minutes, glucoseMmol) => buildEntry({ time: getTime(minutes), glucoseMmol });

function buildMeal(minutes, foodIds = ['rice']) {
  const mealItems = foodIds.map((foodId) => ({ foodId }));
  return buildEntry({ type: 'carbs', time: getTime(minutes), carbsG: 40, mealItems });
}

function buildDose(minutes, insulinUnits, insulinKind = 'rapid') {
  return buildEntry({ type: 'insulin', time: getTime(minutes), insulinUnits, insulinKind });
}

const summarizeRice = (entries) => summarizeFoodHistory(listPastMeals(entries), 'rice');

test('reports the median glucose change and the meals that it covers', () => {
  const entries = [7, 9, 16].flatMap((glucoseMmol, dayIndex) => [
    buildReading(dayIndex * DAY_MINUTES - 5, 6),
    buildMeal(dayIndex * DAY_MINUTES),
    buildReading(dayIndex * DAY_MINUTES + 120, glucoseMmol),
  ]);

  expect(summarizeRice(entries)).toMatchObject({ medianChangeMmol: 3, measuredMealCount: 3 });
});

test('uses the readings nearest to the meal and to two hours after', () => {
  const before = [buildReading(-30, 4), buildReading(-2, 6)];
  const after = [buildReading(95, 12), buildReading(118, 8), buildReading(145, 5)];

  expect(summarizeRice([...before, buildMeal(0), ...after]).medianChangeMmol).toBe(2);
});

test.each([
  ['the earlier reading is too old', [buildReading(-46, 6), buildMeal(0), buildReading(120, 9)]],
  ['the later reading is too late', [buildReading(0, 6), buildMeal(0), buildReading(151, 9)]],
  [
    'a snack came between',
    [buildReading(0, 6), buildMeal(0), buildMeal(60, ['apple']), buildReading(120, 9)],
  ],
])('measures no change if %s', (_, entries) => {
  expect(summarizeRice(entries)).toMatchObject({ mealCount: 1, medianChangeMmol: null });
});

test('adds only the rapid insulin logged around the meal', () => {
  const entries = [
    buildDose(-15, 2),
    buildReading(-5, 6),
    buildMeal(0),
    buildDose(5, 9, 'basal'),
    buildDose(20, 1),
    buildDose(100, 4),
    buildReading(120, 9),
  ];

  expect(summarizeRice(entries).medianInsulinUnits).toBe(3);
});

test('counts a low even though treating it leaves the change unmeasured', () => {
  const entries = [
    buildReading(0, 6),
    buildMeal(0),
    buildReading(70, 3.4),
    buildMeal(72, ['juice']),
  ];

  expect(summarizeRice(entries).lowCount).toBe(1);
});

test('lists recent foods newest first, once each', () => {
  const pastMeals = listPastMeals([buildMeal(0, ['egg', 'rice']), buildMeal(300, ['rice'])]);

  expect(listRecentFoodIds(pastMeals)).toEqual(['rice', 'egg']);
});

test('counts a food once in a meal, and skips items without a food', () => {
  const pastMeals = listPastMeals([buildMeal(0, ['rice', 'rice', undefined])]);

  expect(countMealsByFoodId(pastMeals)).toEqual({ rice: 1 });
});
