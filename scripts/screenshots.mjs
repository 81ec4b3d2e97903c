// Usage: npm run screenshots -- [--dark] [--chinese] [--narrow] [file name filter ...]
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { dark: { type: 'boolean' }, chinese: { type: 'boolean' }, narrow: { type: 'boolean' } },
});

const { status } = spawnSync(
  'playwright',
  ['test', ...positionals, '--config', 'e2e/playwright.config.js', '--project', 'screenshots'],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_OPTIONS: Object.keys(values).sort().join('-') },
  },
);
process.exit(status);
