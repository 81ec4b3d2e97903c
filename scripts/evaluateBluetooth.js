// Usage: npm run evaluate:bluetooth -- FILE
// docs/devices.md describes the vectors in FILE.
import { isDeepStrictEqual } from 'node:util';

import { compareBluetoothVectors } from '../benchmarks/support/compareBluetoothVectors';

const [filePath] = process.argv.slice(2);
if (!filePath) {
  console.error('Usage: npm run evaluate:bluetooth -- FILE');
  process.exit(2);
}

const results = compareBluetoothVectors(filePath);
const failures = results.filter(({ actual, expected }) => !isDeepStrictEqual(actual, expected));
for (const failure of failures) console.dir(failure, { depth: null });
console.log(`${results.length - failures.length} of ${results.length} vectors pass`);
process.exitCode = failures.length === 0 ? 0 : 1;
