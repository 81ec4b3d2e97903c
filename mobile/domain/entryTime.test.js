import {
  convertFromPickerDate,
  convertToPickerDate,
  createEntryTimeOnDay,
  getLatestPickerDate,
} from './entryTime';
import { getEntryDay } from './time';

// The tests run in America/Sao_Paulo.
const LOCAL_TIME = { time: '2026-03-05T15:00:00.000Z', utcOffsetMinutes: -180 };
const SHANGHAI_TIME = { time: '2026-01-04T19:00:00.000Z', utcOffsetMinutes: 480 };

test.each([0, 23])('picking 1 March at hour %d stays on 1 March', (hour) => {
  const entryTime = convertFromPickerDate(new Date(2026, 2, 1, hour), LOCAL_TIME);

  expect(getEntryDay(entryTime)).toBe('2026-03-01');
});

test('the picker shows the clock time of an entry from another time zone', () => {
  expect(convertToPickerDate(SHANGHAI_TIME)).toEqual(new Date(2026, 0, 5, 3));
});

test('an entry from another time zone keeps its offset when its time is edited', () => {
  expect(convertFromPickerDate(new Date(2026, 0, 5, 4), SHANGHAI_TIME)).toEqual({
    time: '2026-01-04T20:00:00.000Z',
    utcOffsetMinutes: 480,
  });
});

test('the picker ends at the current clock time of the entry’s time zone', () => {
  const now = new Date('2026-01-05T00:00:00.000Z');

  expect(getLatestPickerDate(SHANGHAI_TIME, now)).toEqual(new Date(2026, 0, 5, 8));
});

test('an entry on a past day starts at the current clock time', () => {
  expect(createEntryTimeOnDay('2026-03-01', new Date(2026, 2, 5, 23, 30))).toEqual({
    time: '2026-03-02T02:30:00.000Z',
    utcOffsetMinutes: -180,
  });
});
