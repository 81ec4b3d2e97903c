import { computeAgeYears, extractInvitationCode } from './profiles';

test.each([
  ['2017-03-01', '2026-02-28', 8],
  ['2017-03-01', '2026-03-01', 9],
  ['2020-02-29', '2021-02-28', 0],
  ['2020-02-29', '2021-03-01', 1],
])('someone born on %s is, on %s, %i years old', (birthDate, today, expectedAge) => {
  expect(computeAgeYears(birthDate, today)).toBe(expectedAge);
});

test.each([
  'Sign in and enter: ABCDE-23456 The code works once, until 12 Jan, 08:00.',
  'Sign in and enter:ABCDE-23456The code works once',
  '并输入：ABCDE-23456邀请码仅可使用一次，1月12日 08:00 前有效。',
])('finds the code in the pasted message %j', (message) => {
  expect(extractInvitationCode(message)).toBe('ABCDE-23456');
});

test('leaves a typed code for the server to normalise', () => {
  expect(extractInvitationCode('ａｂｃｄｅ 23456')).toBe('ａｂｃｄｅ 23456');
});
