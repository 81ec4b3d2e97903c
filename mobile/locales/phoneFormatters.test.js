import { formatPhoneNumber } from './phoneFormatters';

test('groups the digits of a mainland mobile number', () => {
  expect(formatPhoneNumber('+8613800000001')).toBe('+86\u00a0138\u00a00000\u00a00001');
});

test('leaves a number from another country unchanged', () => {
  expect(formatPhoneNumber('+447700900123')).toBe('+447700900123');
});
