import { useServices } from './dependencies';
import { useDocument } from './documents';
import { addCartItem } from '../domain/shop/cart';

// `orderId` is stored, so that a request repeated after a restart still makes one order.
const CART = { name: 'cart', defaultValue: { orderId: null, items: [] } };

/** The account's cart on this phone. Each change resolves once it is stored. */
export function useCart() {
  const { createUuid } = useServices();
  const [query, updateCart] = useDocument(CART);

  function updateItems(computeItems) {
    return updateCart(({ orderId, items }) => ({
      orderId: items.length > 0 ? orderId : createUuid(),
      items: computeItems(items),
    }));
  }

  return {
    query,
    ...(query.currentData ?? CART.defaultValue),
    addItem: (item) => updateItems((items) => addCartItem(items, item)),
    removeItem: (productId) =>
      updateItems((items) => items.filter(({ product }) => product.id !== productId)),
    setQuantity: (productId, qty) =>
      updateItems((items) =>
        items.map((item) => (item.product.id === productId ? { ...item, qty } : item)),
      ),
    removeOrderedItems: ({ lines }) =>
      updateCart(({ items }) => ({
        orderId: createUuid(),
        items: items.filter(({ product }) => lines.every((line) => line.productId !== product.id)),
      })),
  };
}
