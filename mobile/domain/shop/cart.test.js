import { addCartItem, buildOrderLines, priceCart } from './cart';
import { buildProduct, buildQuote } from '../../test/shopFactories';

const PRODUCT = buildProduct();
const ITEMS = [{ product: PRODUCT, qty: 3 }];

test.each([
  [false, 35970],
  [true, 28770],
])('with isMember %j the total is %i fen', (isMember, totalFen) => {
  const cart = priceCart(ITEMS, buildQuote(PRODUCT, { isMember }));

  expect(cart).toMatchObject({ totalFen, memberSavingFen: 7200, hasProblem: false });
});

test('reports a price that changed after the product was added', () => {
  const [line] = priceCart(ITEMS, buildQuote({ ...PRODUCT, price: '129.00' })).lines;

  expect(line).toMatchObject({ previousUnitPriceFen: 11990, unitPriceFen: 12900 });
});

test('a changed regular price is no change for a member', () => {
  const quote = buildQuote({ ...PRODUCT, price: '129.00' }, { isMember: true });

  expect(priceCart(ITEMS, quote).lines[0].previousUnitPriceFen).toBeNull();
});

test.each([
  [{ active: false }, 0, 'inactive'],
  [{ stock: 0 }, 0, 'soldOut'],
  [{ stock: 2 }, 0, 'lowStock'],
  [{ stock: 3 }, 7, null],
  [{}, 8, 'overLimit'],
  [{ category: 'video', maxQuantity: 1 }, 1, 'videoOrdered'],
])('a product with %j and %i ordered has problem %s', (changes, orderedQty, expectedProblem) => {
  const [line] = priceCart(ITEMS, buildQuote({ ...PRODUCT, ...changes }, { orderedQty })).lines;

  expect(line.problem).toBe(expectedProblem);
});

test('an invalid typed quantity blocks the request', () => {
  expect(priceCart([{ product: PRODUCT, qty: null }], buildQuote(PRODUCT)).hasProblem).toBe(true);
});

test('an order line carries the displayed price as a decimal string', () => {
  const cart = priceCart(ITEMS, buildQuote(PRODUCT, { isMember: true }));

  expect(buildOrderLines(cart)).toEqual([{ productId: PRODUCT.id, qty: 3, unitPrice: '95.90' }]);
});

test('a product is in the cart once', () => {
  expect(addCartItem(ITEMS, { product: PRODUCT, qty: 1 })).toEqual(ITEMS);
});

test('an eleventh product is refused', () => {
  const items = Array.from({ length: 10 }, () => ({ product: buildProduct(), qty: 1 }));

  expect(() => addCartItem(items, ITEMS[0])).toThrow('at most 10 items');
});
