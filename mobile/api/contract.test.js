import { readdirSync } from 'node:fs';

import { baseApi } from './baseApi';
import { convertToMmol } from '../domain/glucose/units';
import {
  CARBS_LIMITS,
  EXERCISE_LIMITS,
  GLUCOSE_LIMITS,
  INSULIN_CONFIRMATION_LIMITS,
  INSULIN_LIMITS,
  KETONES_LIMITS,
  MAX_INVITATION_CODE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  TARGET_HIGH_LIMITS,
  TARGET_LOW_LIMITS,
} from '../domain/limits';
import { MAX_BATCH_SIZE } from '../sync/syncLog';
import { getFieldSchema, OPEN_API } from '../test/openApi';

// Stands in for any endpoint argument: every property is itself, and it prints as "{}".
const placeholder = new Proxy(
  {},
  { get: (_, name) => (name === Symbol.toPrimitive ? () => '{}' : placeholder) },
);

function listEndpointDefinitions() {
  const injectEndpoints = jest.spyOn(baseApi, 'injectEndpoints');
  const fileNames = readdirSync(__dirname).filter((name) => name.endsWith('Api.js'));
  for (const fileName of fileNames) jest.requireActual(`./${fileName}`);
  const getDefinition = (definition) => definition;
  const builder = { query: getDefinition, infiniteQuery: getDefinition, mutation: getDefinition };
  return injectEndpoints.mock.calls
    .flatMap(([{ endpoints }]) => Object.entries(endpoints(builder)))
    .filter(([, definition]) => definition.query);
}

const serverRoutes = Object.entries(OPEN_API.paths).flatMap(([path, operations]) =>
  Object.keys(operations).map(
    (method) => `${method.toUpperCase()} ${path.replace(/{\w+}/g, '{}')}`,
  ),
);

test.each(listEndpointDefinitions())('endpoint %s exists in openapi.yaml', (name, definition) => {
  const { method = 'GET', path } = definition.query(placeholder);

  expect(serverRoutes).toContain(`${method} ${path}`);
});

test.each([
  ['LogEntryRequest', 'insulinUnits', INSULIN_LIMITS],
  ['LogEntryRequest', 'carbsG', CARBS_LIMITS],
  ['LogEntryRequest', 'exerciseMin', EXERCISE_LIMITS],
  ['LogEntryRequest', 'ketonesMmol', KETONES_LIMITS],
  ['ProfileRequest', 'insulinConfirmationUnits', INSULIN_CONFIRMATION_LIMITS],
])('limits of %s.%s match the server', (componentName, fieldName, { min, max }) => {
  expect(getFieldSchema(componentName, fieldName)).toMatchObject({
    minimum: min,
    maximum: max,
  });
});

test.each([
  ['LogEntryRequest', 'glucoseMmol', GLUCOSE_LIMITS],
  ['ProfileRequest', 'targetLow', TARGET_LOW_LIMITS],
  ['ProfileRequest', 'targetHigh', TARGET_HIGH_LIMITS],
])('limits of %s.%s cover both units exactly', (componentName, fieldName, { mmolL, mgdL }) => {
  expect(getFieldSchema(componentName, fieldName)).toMatchObject({
    minimum: Math.min(mmolL.min, convertToMmol(mgdL.min, 'mgdL')),
    maximum: Math.max(mmolL.max, convertToMmol(mgdL.max, 'mgdL')),
  });
});

test.each([
  ['LogEntryRequest', 'note', MAX_NOTE_LENGTH],
  ['ProfileRequest', 'name', MAX_NAME_LENGTH],
  ['PatchedUserRequest', 'displayName', MAX_NAME_LENGTH],
  ['InvitationCodeRequest', 'code', MAX_INVITATION_CODE_LENGTH],
])('length limit of %s.%s matches the server', (componentName, fieldName, maxLength) => {
  expect(getFieldSchema(componentName, fieldName).maxLength).toBe(maxLength);
});

test('sync batch size matches the server', () => {
  expect(getFieldSchema('SyncRequest', 'entries').maxItems).toBe(MAX_BATCH_SIZE);
});
