// Usage: npm run evaluate:imports -- DIRECTORY
// docs/file-import.md describes the manifest.json in DIRECTORY.
import { compareExports } from '../benchmarks/support/compareExports';

const TOLERANCE = 0.001;

const [directory] = process.argv.slice(2);
if (!directory) {
  console.error('Usage: npm run evaluate:imports -- DIRECTORY');
  process.exit(2);
}

const results = compareExports(directory);
let matchCount = 0;
for (const { file, asksDateOrder, figures } of results) {
  const mismatches = figures.filter(
    ([, actual, expected]) => !(Math.abs(actual - expected) <= TOLERANCE),
  );
  if (mismatches.length === 0) matchCount += 1;
  const verdict = mismatches.length === 0 ? 'match' : 'MISMATCH';
  console.log(`${verdict.padEnd(10)}${file}${asksDateOrder ? ' (asks for the date order)' : ''}`);
  for (const [name, actual, expected] of mismatches) {
    console.log(`  ${name}: expected ${expected}, got ${actual}`);
  }
}
console.log(`${matchCount} of ${results.length} files match`);
process.exitCode = matchCount === results.length ? 0 : 1;
