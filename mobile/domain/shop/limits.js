// The server's serializers own these limits; limits.test.js checks them against openapi.yaml.
export const PRODUCT_CATEGORIES = [
  'cgm',
  'meter',
  'lancetInjection',
  'pump',
  'video',
  'service',
  'insurance',
  'geneTest',
  'book',
];
export const ORDER_STATUSES = [
  'requested',
  'confirmed',
  'paid',
  'shipped',
  'completed',
  'cancelled',
];

export const MAX_CART_ITEM_COUNT = 10;
export const MAX_TRACKING_NUMBER_LENGTH = 60;
export const PRICE_LIMITS = { min: 0.01, max: 999999.99, decimalCount: 2 };
export const STOCK_LIMITS = { min: 0, max: 100000, decimalCount: 0 };
export const PRODUCT_MAX_LENGTHS = { name: 80, brand: 40, description: 2000, videoUrl: 500 };
export const ADDRESS_MAX_LENGTHS = { recipientName: 40, phone: 40, region: 100, street: 200 };
