import { downloadRecords, readIdentity } from './download';
import { saveDownload } from './saveDownload';
import { CHARACTERISTICS } from './uuids';
import { createSimulatedCgm, createSimulatedMeter } from '../../dev/bluetooth/peripherals';
import { SimulatedConnection } from '../../dev/bluetooth/SimulatedConnection';
import { createTestClient } from '../../test/createTestClient';
import { buildEntry } from '../../test/factories';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

const NOW_MS = Date.parse('2026-01-05T12:00:00Z');
const DEVICE_ID = '3b241101-e2bb-4255-8caf-4136c566a962';

function buildReading(hoursAgo, mgdl, overrides) {
  return { timeMs: NOW_MS - hoursAgo * HOUR_MS, mgdl, ...overrides };
}

const READINGS = [90, 108, 126, 144].map((mgdl, index) => buildReading(5 - index, mgdl));

let client;
let cursor;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'setImmediate'] });
  client = createTestClient();
  cursor = undefined;
});

afterEach(() => jest.useRealTimers());

async function importPeripheral(
  peripheral,
  { reassignedAt, shouldCorrectClock, ...behavior } = {},
) {
  const connection = new SimulatedConnection(peripheral, behavior);
  const { kind } = await readIdentity(connection);
  const onProgress = jest.fn();
  const [download] = await Promise.all([
    downloadRecords({ connection, kind, cursor, onProgress }),
    jest.runAllTimersAsync(),
  ]);
  cursor = download.nextCursor;
  const options = { device: { id: DEVICE_ID, reassignedAt }, shouldCorrectClock };
  return { ...download, ...(await saveDownload(client.repository, download, options)), onProgress };
}

function importReadings(readings, options) {
  return importPeripheral(createSimulatedMeter({ readings, ...options }), options);
}

async function listLogged(fieldName) {
  return (await client.listEntries()).map((entry) => entry[fieldName]);
}

describe('transfer', () => {
  test('requests only the records from the cursor on', async () => {
    await importReadings(READINGS.slice(0, 3));

    const { records } = await importReadings(READINGS);

    expect(records.map(({ position }) => position)).toEqual([3, 4]);
  });

  test.each([
    ['refuses filters', READINGS, { refusesFilters: true }],
    ['never responds', READINGS, { omitsResponses: true }],
    ['numbers its records in reverse', [...READINGS].reverse(), {}],
    ['has restarted its numbering', READINGS.slice(3), {}],
  ])('gets the new reading of a meter that %s', async (_, readings, behavior) => {
    await importReadings(READINGS.slice(0, 3));

    await importReadings(readings, behavior);

    expect(await listLogged('glucoseMmol')).toEqual([5, 6, 7, 8]);
  });

  test('treats an empty memory as success', async () => {
    expect((await importReadings([])).error).toBeNull();
  });

  test('rejects if the meter sends nothing at all', async () => {
    await expect(importReadings([], { omitsResponses: true })).rejects.toMatchObject({
      code: 'device_not_responding',
    });
  });

  test('reports progress against the count', async () => {
    const { onProgress } = await importReadings(READINGS, { packetIntervalMs: 250 });

    expect(onProgress).toHaveBeenCalledWith({ receivedCount: 2, expectedCount: 4 });
  });

  test('keeps what arrived before a disconnection', async () => {
    await importReadings(READINGS, { disconnectAfterPacketCount: 2 });

    expect(await listLogged('glucoseMmol')).toEqual([5, 6]);
  });

  test('resumes a ketone result that was cut off from its context', async () => {
    const readings = [READINGS[0], buildReading(2, 24, { meal: 6 })];
    await importReadings(readings, { disconnectAfterPacketCount: 2 });

    await importReadings(readings);

    expect(await listLogged('type')).toEqual(['glucose', 'ketones']);
  });
});

describe('duplicates', () => {
  test('does not restore a deleted reading without a cursor', async () => {
    const { addedEntries } = await importReadings(READINGS);
    await client.repository.deleteEntries([addedEntries[0]]);
    cursor = undefined;

    await importReadings(READINGS);

    expect(await listLogged('glucoseMmol')).toEqual([6, 7, 8]);
  });

  test('keeps repeated tests with one time and value', async () => {
    await importReadings([READINGS[0]]);

    await importReadings([READINGS[0], READINGS[0]]);

    expect(await listLogged('glucoseMmol')).toEqual([5, 5]);
  });

  test('skips a reading that was also logged by hand', async () => {
    await client.repository.addEntries([
      buildEntry({ time: '2026-01-05T07:02:00.000Z', glucoseMmol: 5 }),
    ]);

    await importReadings(READINGS);

    expect(await listLogged('glucoseMmol')).toEqual([5, 6, 7, 8]);
  });

  test('gives sensor readings the same ids at a later import', async () => {
    const session = { startTimeMs: NOW_MS - HOUR_MS };
    await importPeripheral(createSimulatedCgm(session));
    jest.setSystemTime(NOW_MS + 5.5 * MINUTE_MS);
    cursor = undefined;

    await importPeripheral(createSimulatedCgm(session));

    expect(await client.listEntries()).toHaveLength(13);
  });
});

describe('time', () => {
  test.each([
    [true, '2026-01-05T07:00:00.000Z'],
    [false, '2026-01-05T06:00:00.000Z'],
  ])('with a slow clock and shouldCorrectClock %p', async (shouldCorrectClock, expectedTime) => {
    await importReadings([READINGS[0]], { clockErrorMinutes: -60, shouldCorrectClock });

    expect(await listLogged('time')).toEqual([expectedTime]);
  });

  test('reports a future reading from a meter without a readable clock', async () => {
    const meter = createSimulatedMeter({ readings: [buildReading(-2, 90)] });
    meter.values.delete(CHARACTERISTICS.currentTime);

    expect((await importPeripheral(meter)).skippedCounts).toEqual({ futureTime: 1 });
  });

  test('imports from a meter whose clock value is malformed', async () => {
    const meter = createSimulatedMeter({ readings: READINGS });
    meter.values.set(CHARACTERISTICS.currentTime, []);

    expect((await importPeripheral(meter)).addedEntries).toHaveLength(4);
  });

  test('dates sensor readings by the age of the session', async () => {
    await importPeripheral(createSimulatedCgm({ startTimeMs: NOW_MS - DAY_MS }));

    expect((await listLogged('time'))[0]).toBe('2026-01-04T12:05:00.000Z');
  });

  test.each([0, 60])(
    'skips what predates a reassignment, with a clock %d minutes fast',
    async (clockErrorMinutes) => {
      await importReadings(READINGS, { reassignedAt: '2026-01-05T08:30:00Z', clockErrorMinutes });

      expect(await listLogged('glucoseMmol')).toEqual([7, 8]);
    },
  );
});

test.each([
  ['a recent low', [buildReading(0.2, 50)], 1],
  ['an old low', [buildReading(2, 50)], 0],
  ['a low with a later normal reading', [buildReading(0.5, 50), buildReading(0.1, 100)], 0],
  ['a recent high after old ketones', [buildReading(9, 2, { meal: 6 }), buildReading(0.1, 350)], 1],
])('counts the alerts of %s', async (_, readings, expectedCount) => {
  expect((await importReadings(readings)).alertEntries).toHaveLength(expectedCount);
});

test("a meter's low alerts although the sensor has a later normal reading", async () => {
  const time = new Date(NOW_MS).toISOString();
  await client.repository.importEntries([buildEntry({ time, readingKind: 'sensor' })]);

  const { alertEntries } = await importReadings([buildReading(0.05, 50)]);

  expect(alertEntries).toHaveLength(1);
});
