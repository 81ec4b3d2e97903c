import {
  addDays,
  convertDayToDate,
  createEntryTime,
  getEntryDay,
  getLocalDay,
  listDays,
} from './time';

test('an entry stays on the day of its own offset', () => {
  expect(getEntryDay({ time: '2026-01-04T19:00:00.000Z', utcOffsetMinutes: 480 })).toBe(
    '2026-01-05',
  );
});

test('a new entry has the offset of the phone', () => {
  expect(createEntryTime(new Date('2026-01-05T15:00:00Z')).utcOffsetMinutes).toBe(-180);
});

test.each(['2026-03-01', '2017-10-15'])('%s survives the picker in America/Sao_Paulo', (day) => {
  expect(getLocalDay(convertDayToDate(day))).toBe(day);
});

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('lists days with both ends included', () => {
  expect(listDays('2025-12-31', '2026-01-02')).toEqual(['2025-12-31', '2026-01-01', '2026-01-02']);
});
