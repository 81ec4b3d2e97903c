// Usage: node scripts/runBundled.mjs FILE [ARGUMENT...]
import { spawnSync } from 'node:child_process';

import { bundleScript } from './bundleScript.mjs';

const [filePath, ...scriptArguments] = process.argv.slice(2);
const { status } = spawnSync('node', [bundleScript(filePath), ...scriptArguments], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
