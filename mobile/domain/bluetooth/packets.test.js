import { decodeCgmMeasurement, decodeCgmStartTime } from './cgmPackets';
import { interpretCgmRecord, interpretMeterMeasurement } from './interpretation';
import { decodeMeterContext, decodeMeterMeasurement } from './meterPackets';
import { computeCrc, PacketError, PacketReader } from './packetReader';
import { encodeRecordRequest, OPCODES } from './recordAccessPackets';

const parseHex = (hex) => Buffer.from(hex.replaceAll(' ', ''), 'hex');

test.each([
  ['46b0', 5, 70],
  ['37c0', 3, 5.5],
  ['f1ff', 0, -1.5],
  ['fe07', 5, Infinity],
  ['0208', 5, -Infinity],
  ['ff07', 5, NaN],
])('reads SFLOAT %s with unit exponent %d as %d', (hex, unitExponent, expectedValue) => {
  expect(new PacketReader(parseHex(hex)).readSfloat(unitExponent)).toBe(expectedValue);
});

test.each([
  ['month 13', 'e907 0d 02 07 00 00', Date.parse('2025-01-02T07:00:00Z')],
  ['year 0', '0000 06 02 07 00 00', null],
  ['month 0', 'e907 00 02 07 00 00', null],
  ['30 February', 'e907 02 1e 07 00 00', null],
  ['hour 24', 'e907 06 02 18 00 00', null],
])('reads a date with %s', (_, hex, expectedClockMs) => {
  expect(new PacketReader(parseHex(hex)).readClockMs()).toBe(expectedClockMs);
});

test('computes the check value of CRC-16/MCRF4XX', () => {
  expect(computeCrc(Buffer.from('123456789'))).toBe(0x6f91);
});

test('encodes the first position of a request as little-endian', () => {
  expect(encodeRecordRequest(OPCODES.reportRecords, 0x0102)).toEqual([1, 3, 1, 0x02, 0x01]);
});

test('decodes a molar measurement with a negative time offset', () => {
  expect(decodeMeterMeasurement(parseHex('07 50c3 e9070602001e00 c4ff 37c0 11'))).toMatchObject({
    sequenceNumber: 50_000,
    clockMs: Date.parse('2025-06-01T23:30:00Z'),
    value: 5.5,
    unit: 'mmolL',
  });
});

test('rejects a truncated measurement', () => {
  expect(() => decodeMeterMeasurement(parseHex('02 0100 e9070602001e00 64'))).toThrow(PacketError);
});

test('finds the meal after the carbohydrate fields of a context', () => {
  expect(decodeMeterContext(parseHex('03 0700 02 1ed0 05')).meal).toBe(5);
});

test('decodes each record of a CGM notification', () => {
  expect(decodeCgmMeasurement(parseHex('06 00 5a00 0a00  08 a0 6300 0f00 02 04'))).toMatchObject([
    { glucoseMgdl: 90, timeOffsetMinutes: 10, status: 0 },
    { glucoseMgdl: 99, timeOffsetMinutes: 15, status: 0x040002 },
  ]);
});

test.each([
  ['a size of zero', '00 00 5a00 0a00'],
  ['a wrong CRC', '08 00 5a00 0a00 0000'],
  ['no CRC', '06 00 5a00 0a00'],
])('rejects a protected CGM record with %s', (_, hex) => {
  expect(() => decodeCgmMeasurement(parseHex(hex), true)).toThrow(PacketError);
});

test('reads the time zone of a CGM start time as quarter-hours', () => {
  const { startTimeMs } = decodeCgmStartTime(parseHex('e90706020c0000 ec 04'));

  expect(startTimeMs).toBe(Date.parse('2025-06-02T16:00:00Z'));
});

test.each([
  [{ value: 90 }, { meal: 3 }, { fields: { glucoseMmol: 5, mealTag: 'fasting' } }],
  [{ value: 90, status: 1 }, undefined, { fields: { glucoseMmol: 5 } }],
  [{ value: 601 }, undefined, { fields: { deviceLimitExceeded: 'high' } }],
  [{ value: 15 }, undefined, { fields: { deviceLimitExceeded: 'low' } }],
  [{ value: NaN, status: 1 << 6 }, undefined, { fields: { deviceLimitExceeded: 'low' } }],
  [{ value: 24 }, { meal: 6 }, { fields: { type: 'ketones', ketonesMmol: 2.4 } }],
  [{ value: Infinity }, { meal: 6 }, { skipReason: 'invalidKetones' }],
  [{ value: 24, hasContext: true }, undefined, { skipReason: 'incomplete' }],
  [{ value: 90, sampleType: 10 }, undefined, { skipReason: 'controlSolution' }],
  [{ value: 90, sampleLocation: 4 }, undefined, { skipReason: 'controlSolution' }],
  [{ value: 90, status: 1 << 2 }, undefined, { skipReason: 'deviceError' }],
  [{ value: 0 }, undefined, { skipReason: 'deviceError' }],
])('interprets measurement %p with context %p', (measurement, context, expected) => {
  expect(interpretMeterMeasurement({ unit: 'mgdL', ...measurement }, context)).toMatchObject(
    expected,
  );
});

test('keeps a sensor High that also has the malfunction bit', () => {
  const { fields } = interpretCgmRecord({ glucoseMgdl: NaN, status: (1 << 23) | (1 << 3) });

  expect(fields.deviceLimitExceeded).toBe('high');
});
