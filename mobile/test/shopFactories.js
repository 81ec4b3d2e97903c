import { randomUUID } from 'node:crypto';

export function buildProduct(overrides) {
  return {
    id: randomUUID(),
    category: 'meter',
    name: 'Test strips',
    brand: 'Pebblo',
    description: 'A box of 50.',
    price: '119.90',
    memberPrice: '95.90',
    stock: 40,
    active: true,
    imagePath: null,
    maxQuantity: 10,
    requiresShipping: true,
    ...overrides,
  };
}

export function buildQuote(
  product,
  { isMember = false, orderedQty = 0, existingOrder = null } = {},
) {
  return { isMember, existingOrder, lines: [{ product, orderedQty }] };
}
