import { listGlucoseValues } from './statistics';
import { isSensorReading } from '../entries';
import { computeExtent, computeMean } from '../numbers';

const MEAL_TAGS = ['fasting', 'beforeMeal', 'afterMeal', 'bedtime', 'night', 'other'];

/** Returns `{ mealTag, readingCount, meanMmol, minMmol, maxMmol }` for each tag that has readings. */
export function summarizeMealContexts(readings) {
  // A sensor reading has the tag `other` by default, not by the user's choice.
  const taggedReadings = readings.filter(
    (reading) => reading.mealTag !== 'other' || !isSensorReading(reading),
  );
  return MEAL_TAGS.flatMap((mealTag) => {
    const values = listGlucoseValues(taggedReadings.filter((entry) => entry.mealTag === mealTag));
    if (values.length === 0) return [];
    const [minMmol, maxMmol] = computeExtent(values);
    return {
      mealTag,
      readingCount: values.length,
      meanMmol: computeMean(values),
      minMmol,
      maxMmol,
    };
  });
}
