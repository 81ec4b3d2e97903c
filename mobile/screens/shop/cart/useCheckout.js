import { useNavigation } from '@react-navigation/native';

import {
  useCreateOrderMutation,
  useGetCartQuoteQuery,
  useListAddressesQuery,
} from '../../../api/shopApi';
import { useSubmit } from '../../../components/form/useSubmit';
import { buildOrderLines, priceCart } from '../../../domain/shop/cart';
import { useServices } from '../../../store/dependencies';
import { useCart } from '../../../store/useCart';

/** Prices the cart and requests its order, for the chosen address or else the latest one. */
export function useCheckout(chosenAddressId) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { orderId, items, removeOrderedItems } = useCart();
  const [createOrder] = useCreateOrderMutation();

  const productIds = items.map(({ product }) => product.id);
  const quoteQuery = useGetCartQuoteQuery({ orderId, productIds });
  // `data` outlasts the change of argument when a line is removed, so the other lines stay.
  const quote = quoteQuery.data;
  const pricedCart = priceCart(items, quote);

  const addressesQuery = useListAddressesQuery(undefined, { skip: !pricedCart.requiresShipping });
  const addresses = addressesQuery.currentData ?? [];
  const address = addresses.find(({ id }) => id === chosenAddressId) ?? addresses[0];

  const [requestOrder, submitState] = useSubmit(async () => {
    const body = { id: orderId, lines: buildOrderLines(pricedCart), addressId: address?.id };
    const order = quote.existingOrder ?? (await createOrder(body).unwrap());
    haptics.notifySuccess();
    navigation.replace('Order', { orderId: order.id });
    await removeOrderedItems(order);
  });

  return { pricedCart, quoteQuery, addressesQuery, address, requestOrder, submitState };
}
