const ESM_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  'expo',
  'immer',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
  'yaml',
];

// West of UTC, where a date that is parsed as UTC midnight shows as the previous day.
process.env.TZ = 'America/Sao_Paulo';

module.exports = {
  preset: 'jest-expo',
  clearMocks: true,
  // victory-native imports ES module builds, whose CommonJS equivalents need no transform.
  moduleNameMapper: { '^(victory-[a-z-]+)/es$': '$1' },
  setupFilesAfterEnv: ['./test/setup.js'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGE_PREFIXES.join('|')})`],
};
