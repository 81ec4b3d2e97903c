import { formatAmount, formatFoodName, formatPortion, formatPortionCarbs } from './foodFormatters';
import { createI18n } from './i18n';
import { BOWL, buildFood } from '../test/foodFactories';

test('a food without a Chinese name keeps its English one', () => {
  expect(formatFoodName('zh-CN', { name: 'Rice', nameZh: '' })).toBe('Rice');
});

test('an approximate portion says so', () => {
  expect(formatPortion(createI18n('en').t, 'en', BOWL)).toBe('Bowl · about 150 g');
});

test.each([
  [{ name: 'piece', grams: 2 }, 'Piece ≈ 0.6 g carbs'],
  [BOWL, 'Bowl ≈ 42 g carbs'],
])('formats the carbs of %j as "%s"', (portion, expectedText) => {
  expect(formatPortionCarbs(createI18n('en').t, 'en', buildFood(), portion)).toBe(expectedText);
});

test.each([
  ['en', BOWL, '1.5 × bowl'],
  ['zh-CN', BOWL, '1.5 碗'],
  ['zh-CN', { name: '2 oz', grams: 57 }, '1.5 × 2 oz'],
])('formats an amount in %s of %j as "%s"', (language, portion, expectedText) => {
  const { t } = createI18n(language);

  expect(formatAmount(t, language, { portion, quantity: 1.5 })).toBe(expectedText);
});
