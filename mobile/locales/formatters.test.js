import {
  formatAge,
  formatDay,
  formatBandPercent,
  formatEntryTime,
  formatTimeInRange,
  formatTimeOutOfRange,
} from './formatters';
import { createI18n } from './i18n';

test.each([
  ['en', 'Sun 1 Mar'],
  ['zh-CN', '3月1日 周日'],
])('formats a day in %s', (language, expected) => {
  expect(formatDay(createI18n(language).t, '2026-03-01')).toBe(expected);
});

test('an entry shows the clock time of its own offset', () => {
  expect(formatEntryTime({ time: '2026-01-04T19:00:00.000Z', utcOffsetMinutes: 480 })).toBe(
    '03:00',
  );
});

test.each([
  [-2, 'just now'],
  [4, '4 min ago'],
  [115, '1\u00a0h\u00a055\u00a0min ago'],
  [430, '7 h ago'],
  [4400, '3 days ago'],
])('formats an age of %d minutes as %j', (minutes, expected) => {
  expect(formatAge(createI18n('en').t, 0, new Date(minutes * 60_000))).toBe(expected);
});

test('69.99% in range is never displayed as 70%', () => {
  expect([formatTimeInRange(69.99), formatBandPercent(69.99)]).toEqual(['69%', '69.9%']);
});

test('one low among thousands of readings is never displayed as 0%', () => {
  expect([formatTimeOutOfRange(0.03), formatBandPercent(0.03)]).toEqual(['<1%', '<0.1%']);
});

test('does not show one in-range reading of 288 as 0%', () => {
  expect(formatTimeInRange(100 / 288)).toBe('<1%');
});
