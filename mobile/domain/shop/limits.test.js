import {
  ADDRESS_MAX_LENGTHS,
  MAX_CART_ITEM_COUNT,
  MAX_TRACKING_NUMBER_LENGTH,
  ORDER_STATUSES,
  PRICE_LIMITS,
  PRODUCT_CATEGORIES,
  PRODUCT_MAX_LENGTHS,
  STOCK_LIMITS,
} from './limits';
import { getFieldSchema } from '../../test/openApi';

function listLengthLimits(componentName, maxLengths) {
  return Object.entries(maxLengths).map(([name, maxLength]) => [
    componentName,
    name,
    { maxLength },
  ]);
}

test.each([
  ...listLengthLimits('AddressRequest', ADDRESS_MAX_LENGTHS),
  ...listLengthLimits('CatalogProductRequest', PRODUCT_MAX_LENGTHS),
  ['CatalogProductRequest', 'category', { enum: PRODUCT_CATEGORIES }],
  ['StockEditRequest', 'new', { minimum: STOCK_LIMITS.min, maximum: STOCK_LIMITS.max }],
  ['NewOrderRequest', 'lines', { maxItems: MAX_CART_ITEM_COUNT }],
  ['OrderStatusRequest', 'status', { enum: ORDER_STATUSES }],
  ['OrderStatusRequest', 'trackingNumber', { maxLength: MAX_TRACKING_NUMBER_LENGTH }],
])('limits of %s.%s match the server', (componentName, fieldName, expectedSchema) => {
  const schema = getFieldSchema(componentName, fieldName);

  // A link that may be blank is `oneOf` a link and an empty string.
  expect(schema.oneOf?.[0] ?? schema).toMatchObject(expectedSchema);
});

test('the server accepts the highest price', () => {
  const { pattern } = getFieldSchema('CatalogProductRequest', 'price');

  expect(String(PRICE_LIMITS.max)).toMatch(new RegExp(pattern));
});
