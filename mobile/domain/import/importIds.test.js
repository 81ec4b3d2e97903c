import { createDeviceId, createImportedEntryId } from './importIds';

// The expected ids come from Python's uuid5. A change would duplicate entries imported again.
const DEVICE_ID = '9ff062ed-0b02-54ad-bd37-c3c22a340637';
const ENTRY_ID = '0abb3092-13a1-5661-a4ca-e637d5e8a449';

test.each(['ab-1', ' AB-1 '])('serial "%s" has a fixed device id', (serial) => {
  expect(createDeviceId({ profileId: 'profile', serial })).toBe(DEVICE_ID);
});

test('a reading has a fixed id', () => {
  const reading = { type: 'glucose', kind: 'sensor', clockTime: '2025-01-23T08:00:00' };

  expect(createImportedEntryId({ deviceId: DEVICE_ID, ...reading })).toBe(ENTRY_ID);
});
