import { AddressesScreen } from '../../screens/shop/addresses/AddressesScreen';
import { AddressScreen } from '../../screens/shop/addresses/AddressScreen';
import { AdminCatalogScreen } from '../../screens/shop/admin/AdminCatalogScreen';
import { AdminMembershipsScreen } from '../../screens/shop/admin/AdminMembershipsScreen';
import { AdminProductScreen } from '../../screens/shop/admin/AdminProductScreen';
import { StaffOrdersScreen } from '../../screens/shop/admin/StaffOrdersScreen';
import { CartScreen } from '../../screens/shop/cart/CartScreen';
import { ProductScreen } from '../../screens/shop/catalog/ProductScreen';
import { ShopScreen } from '../../screens/shop/catalog/ShopScreen';
import { MembershipScreen } from '../../screens/shop/membership/MembershipScreen';
import { OrderScreen } from '../../screens/shop/orders/OrderScreen';
import { OrdersScreen } from '../../screens/shop/orders/OrdersScreen';

export const SHOP_ROUTES = [
  { name: 'Shop', component: ShopScreen },
  // { productId }
  { name: 'Product', component: ProductScreen },
  // { addressId? }
  { name: 'Cart', component: CartScreen },
  // { cartAddressId? }; with it, the list chooses the cart's address.
  { name: 'Addresses', component: AddressesScreen },
  // { address?, isForCart? }
  { name: 'Address', component: AddressScreen },
  { name: 'Orders', component: OrdersScreen },
  // { orderId }, for the customer, staff and admins
  { name: 'Order', component: OrderScreen },
  { name: 'Membership', component: MembershipScreen },
  { name: 'StaffOrders', component: StaffOrdersScreen },
  { name: 'AdminCatalog', component: AdminCatalogScreen },
  // { productId? }
  { name: 'AdminProduct', component: AdminProductScreen },
  { name: 'AdminMemberships', component: AdminMembershipsScreen },
];
