// Usage: npm run evaluate:statistics -- DIRECTORY
// docs/analysis.md describes the files in DIRECTORY.
import { compareTraces } from '../benchmarks/support/compareTraces';

const TOLERANCE = 0.01;

const [directory] = process.argv.slice(2);
if (!directory) {
  console.error('Usage: npm run evaluate:statistics -- DIRECTORY');
  process.exit(2);
}

const results = {};
for (const [figureName, actual, expected] of compareTraces(directory)) {
  const { valueCount = 0, largestDifference = 0 } = results[figureName] ?? {};
  const difference = Number(Math.abs(actual - Number(expected)).toFixed(6));
  results[figureName] = {
    valueCount: valueCount + 1,
    largestDifference: Math.max(largestDifference, difference),
  };
}
console.table(results);

const isMatch = Object.values(results).every((result) => result.largestDifference <= TOLERANCE);
console.log(`Tolerance ${TOLERANCE}: ${isMatch ? 'met' : 'MISSED'}`);
process.exitCode = isMatch ? 0 : 1;
