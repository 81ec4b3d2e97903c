const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const ALLOWED_IMPORTS_BY_LAYER = {
  navigation: ['screens', 'components', 'store', 'api', 'locales', 'constants', 'domain'],
  screens: ['components', 'store', 'api', 'locales', 'constants', 'domain'],
  components: ['store', 'api', 'locales', 'constants', 'domain'],
  store: ['sync', 'api', 'storage', 'domain'],
  sync: ['api', 'storage', 'domain'],
  api: ['domain'],
  storage: ['domain'],
  services: ['domain'],
  locales: ['domain'],
  constants: [],
  domain: [],
};
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS_BY_LAYER), 'dev', 'test'];

const layerZones = Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedLayers]) => ({
  target: `mobile/${layer}`,
  from: DIRECTORIES.filter((name) => name !== layer && !allowedLayers.includes(name)).map(
    (name) => `mobile/${name}`,
  ),
}));
const entryPointZone = { target: ['mobile/App.js', 'mobile/index.js'], from: 'mobile/dev' };

const HERMES_MESSAGE = 'Hermes does not implement this.';

module.exports = defineConfig([
  { ignores: ['server/', '**/.expo/', '**/dist/', '**/*.d.ts', 'mobile/{android,ios}/'] },
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['mobile/**/*.js'],
    ignores: ['**/*.test.js', 'mobile/{dev,test}/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, entryPointZone] },
      ],
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
        },
      ],
    },
  },
  {
    files: ['mobile/domain/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|@reduxjs)', message: 'domain/ is pure.' }] },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'mobile/test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'benchmarks/**', 'catalog/**', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
