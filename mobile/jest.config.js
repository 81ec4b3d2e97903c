const ESM_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  'd3-',
  'expo',
  'immer',
  'internmap',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
  'victory',
  'yaml',
];

// West of UTC, where a date that is parsed as UTC midnight shows as the previous day.
process.env.TZ = 'America/Sao_Paulo';

module.exports = {
  preset: 'jest-expo',
  clearMocks: true,
  setupFilesAfterEnv: ['./test/setup.js'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGE_PREFIXES.join('|')})`],
};
