import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AREAS_BY_LANGUAGE } from './i18n';

const PLURAL_SUFFIX = /_(zero|one|other)$/;

function listKeys(value, prefix) {
  if (typeof value === 'string') return [prefix.replace(PLURAL_SUFFIX, '')];
  return Object.entries(value).flatMap(([name, child]) =>
    listKeys(child, prefix ? `${prefix}.${name}` : name),
  );
}

function listKeysInSource(directoryName) {
  const directory = path.join(__dirname, '..', directoryName);
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.js') && !name.endsWith('.test.js'))
    .flatMap((name) => [
      ...readFileSync(path.join(directory, name), 'utf8').matchAll(/\bt\(\s*'([^']+)'/g),
    ])
    .map(([, key]) => key.replace(PLURAL_SUFFIX, ''));
}

const englishKeys = new Set(listKeys(AREAS_BY_LANGUAGE.en));

test('English and Chinese have the same keys', () => {
  const chineseKeys = new Set(listKeys(AREAS_BY_LANGUAGE['zh-CN']));

  expect([...chineseKeys].sort()).toEqual([...englishKeys].sort());
});

test.each(['components', 'domain', 'locales', 'navigation', 'screens', 'store'])(
  'every literal key in %s/ has a translation',
  (directoryName) => {
    const keys = listKeysInSource(directoryName).filter((key) => !key.startsWith('errors.'));

    expect(keys.filter((key) => !englishKeys.has(key))).toEqual([]);
  },
);

test('no error code is translated by two areas', () => {
  const codes = Object.values(AREAS_BY_LANGUAGE.en).flatMap((area) =>
    Object.keys(area.errors ?? {}),
  );

  expect(codes).toEqual([...new Set(codes)]);
});
