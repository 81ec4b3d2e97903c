import { markup, quoteCssString } from './markup';

test('a value is escaped for text and attributes', () => {
  expect(markup`<p>${`<b>&"'`}</p>`.source).toBe('<p>&#60;b&#62;&#38;&#34;&#39;</p>');
});

test('nested markup is escaped once', () => {
  expect(markup`<p>${[markup`<b>${'&'}</b>`, '&']}</p>`.source).toBe('<p><b>&#38;</b>&#38;</p>');
});

test('absent values are omitted and zero is kept', () => {
  expect(markup`${null}${undefined}${false}${0}`.source).toBe('0');
});

test('a CSS string cannot close its quotes or its style element', () => {
  expect(quoteCssString('"</😀').source).toBe('"\\22\\3c\\2f\\1f600"');
});
