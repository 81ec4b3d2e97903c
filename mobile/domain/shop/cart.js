// A cart item is `{ product, qty }`, with the product as it was when it was added. `qty` is null
// while the typed quantity is invalid.
import { MAX_CART_ITEM_COUNT } from './limits';
import { convertToDecimalString, convertToFen } from './money';
import { AppError } from '../errors';
import { computeSum } from '../numbers';

export function getUnitPriceFen(product, isMember) {
  return convertToFen(isMember ? product.memberPrice : product.price);
}

export function getMemberSavingFen(product) {
  return getUnitPriceFen(product, false) - getUnitPriceFen(product, true);
}

export function addCartItem(items, newItem) {
  if (items.some(({ product }) => product.id === newItem.product.id)) return items;
  if (items.length >= MAX_CART_ITEM_COUNT) {
    throw new AppError('cart_full', `A cart holds at most ${MAX_CART_ITEM_COUNT} items`);
  }
  return [...items, newItem];
}

function findProblem(product, qty, allowedQty) {
  if (!product.active) return 'inactive';
  if (product.stock === 0) return 'soldOut';
  if ((qty ?? 1) > allowedQty) return product.category === 'video' ? 'videoOrdered' : 'overLimit';
  if (qty === null) return 'invalidQuantity';
  return qty > product.stock ? 'lowStock' : null;
}

function priceLine({ product: addedProduct, qty }, { isMember, lines }) {
  const { product = addedProduct, orderedQty = 0 } =
    lines.find((line) => line.product.id === addedProduct.id) ?? {};
  const allowedQty = product.maxQuantity - orderedQty;
  const unitPriceFen = getUnitPriceFen(product, isMember);
  const addedUnitPriceFen = getUnitPriceFen(addedProduct, isMember);
  return {
    product,
    qty,
    orderedQty,
    maxQty: Math.min(product.stock, allowedQty),
    unitPriceFen,
    previousUnitPriceFen: addedUnitPriceFen === unitPriceFen ? null : addedUnitPriceFen,
    problem: findProblem(product, qty, allowedQty),
  };
}

/**
 * Prices `items` by the server's `quote`, or without one by their stored products. A line's
 * `problem` is why it cannot be ordered. `memberSavingFen` is what a member saves or would save.
 */
export function priceCart(items, quote = { isMember: false, lines: [] }) {
  const lines = items.map((item) => priceLine(item, quote));
  const sumUnits = (getUnitFen) =>
    computeSum(lines.map((line) => getUnitFen(line) * (line.qty ?? 0)));
  return {
    lines,
    isMember: quote.isMember,
    memberSavingFen: sumUnits((line) => getMemberSavingFen(line.product)),
    totalFen: sumUnits((line) => line.unitPriceFen),
    requiresShipping: lines.some((line) => line.product.requiresShipping),
    hasProblem: lines.some((line) => line.problem),
  };
}

/** Returns the `lines` of an order request. The server refuses a price that has changed since. */
export function buildOrderLines({ lines }) {
  return lines.map(({ product, qty, unitPriceFen }) => ({
    productId: product.id,
    qty,
    unitPrice: convertToDecimalString(unitPriceFen),
  }));
}
