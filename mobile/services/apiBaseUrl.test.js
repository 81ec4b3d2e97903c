import { parseApiBaseUrl } from './apiBaseUrl';

test.each([
  ['http://192.168.1.20:8000', 'http://192.168.1.20:8000'],
  ['https://api.example.com/', 'https://api.example.com'],
  ['https://example.com/isletta/', 'https://example.com/isletta'],
])('parses %s as %s', (url, expected) => {
  expect(parseApiBaseUrl(url)).toBe(expected);
});

test.each([undefined, '', 'api.example.com', 'https://'])('rejects %j by name', (url) => {
  expect(() => parseApiBaseUrl(url)).toThrow('EXPO_PUBLIC_API_URL');
});
