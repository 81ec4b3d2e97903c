// Usage: node scripts/evaluateBluetooth.mjs FILE
// docs/devices.md describes the vectors in FILE.
import { isDeepStrictEqual } from 'node:util';

import { importBundled } from './importBundled.mjs';

const [filePath] = process.argv.slice(2);
if (!filePath) {
  console.error('Usage: node scripts/evaluateBluetooth.mjs FILE');
  process.exit(2);
}

const { compareBluetoothVectors } = await importBundled('compareBluetoothVectors.js');
const results = compareBluetoothVectors(filePath);
const failures = results.filter(({ actual, expected }) => !isDeepStrictEqual(actual, expected));
for (const failure of failures) console.dir(failure, { depth: null });
console.log(`${results.length - failures.length} of ${results.length} vectors pass`);
process.exitCode = failures.length === 0 ? 0 : 1;
