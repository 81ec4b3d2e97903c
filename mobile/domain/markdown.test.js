import { applyMarkdownFormat, getSafeLinkHost, normalizeBoldMarkers } from './markdown';

test.each(['https://example.com', 'HTTPS://Example.com:8443/a?b'])(
  'returns the host of %s',
  (url) => {
    expect(getSafeLinkHost(url)).toBe('example.com');
  },
);

test.each([
  'javascript:alert(1)',
  'http://example.com',
  'tel:120',
  'intent://scan',
  '//example.com',
  'https://clinic.example@other.example',
])('refuses %s', (url) => {
  expect(getSafeLinkHost(url)).toBeNull();
});

test.each([
  ['**注意：**先补糖', '**注意**：先补糖'],
  ['关于**“蜜月期”**的问题', '关于“**蜜月期**”的问题'],
  ['**糖**和水，**都要**', '**糖**和水，**都要**'],
])('normalises %s to %s', (markdown, expectedMarkdown) => {
  expect(normalizeBoldMarkers(markdown)).toBe(expectedMarkdown);
});

test.each([
  ['bold', { start: 4, end: 8 }, 'One\n**two** three'],
  ['bold', { start: 8, end: 8 }, 'One\ntwo **Bold**three'],
  ['heading', { start: 3, end: 3 }, '## One\ntwo three'],
  ['list', { start: 6, end: 6 }, 'One\n- two three'],
])('applies %s at %j', (format, selection, expectedText) => {
  expect(applyMarkdownFormat('One\ntwo three', selection, format, 'Bold')).toBe(expectedText);
});
