// Exports the Android and iOS bundles, and fails if either has a module from dev/ or test/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'mobile/dist';
const DEVELOPMENT_SOURCE_PATTERN = /(^|\/)mobile\/(dev|test)\//;

function listBundledSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('expo', ['export', ...platformOptions, '--source-maps'], {
  cwd: 'mobile',
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1' },
});

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.some((source) => source.endsWith('mobile/App.js'))) {
    throw new Error(
      `The ${platform} source map has no mobile/App.js, so its paths cannot be checked`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
