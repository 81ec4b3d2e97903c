import {
  allowRequests,
  getButton,
  getRadio,
  getText,
  getTextbox,
  refuseRequests,
  saveScreenshot,
  signIn,
  stallRequests,
} from '../support/actions';
import { createPatientAccount } from '../support/api';
import { expect, t, test, testLogins } from '../support/fixtures';
import { getRow } from '../support/profileActions';
import {
  addToCart,
  advanceOrder,
  changeOrderStatus,
  createAddress,
  createMemberAccount,
  createOrder,
  createProduct,
  expectOrderStatus,
  findProduct,
  getRequestButton,
  openCart,
  openFromMe,
  openOrder,
  openProduct,
  saveProduct,
  signInToStaffScreen,
} from '../support/shopActions';

const SENSOR_NAME = 'Glide 14-day sensor';
const PUMP_NAME = 'Loop insulin pump';

const goBack = (page) => getButton(page, t('common.back')).click();

async function saveScreenshotWith(page, name, text) {
  await expect(getText(page, text).first()).toBeVisible();
  await saveScreenshot(page, name);
}

test('browsing the shop', async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);
  await openFromMe(page, 'shop');
  await saveScreenshotWith(page, 'shop', SENSOR_NAME);
  await getRow(page, 'Half-unit insulin pen').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'shop-products');

  await stallRequests(page, '/products');
  await getRadio(page, t('shop.categoryTiles.pump')).click();
  await saveScreenshot(page, 'shop-loading');
  await refuseRequests(page, '/products', { status: 500, code: 'server_error' });
  await getRadio(page, t('shop.categoryTiles.book')).click();
  await saveScreenshotWith(page, 'shop-error', t('common.retry'));
  await allowRequests(page, '/products');
  await page.getByRole('searchbox').fill('zebra');
  await saveScreenshotWith(page, 'shop-no-matches', t('shop.showAll'));

  await openProduct(page, PUMP_NAME);
  await saveScreenshotWith(page, 'shop-product', t('shop.product.add'));
  await openCart(page, 0);
  await saveScreenshotWith(page, 'shop-cart-empty', t('shop.browse'));
});

test('a member’s cart', async ({ page }) => {
  const account = await createMemberAccount();
  await createAddress(account, 'Grandma');
  await createAddress(account);
  await signIn(page, account.user.phone);
  await openFromMe(page, 'membership');
  await saveScreenshotWith(page, 'shop-membership-active', t('shop.browse'));
  await getButton(page, t('shop.browse')).click();
  await addToCart(page, SENSOR_NAME);
  await openProduct(page, 'Monogenic diabetes gene panel');
  await getButton(page, t('shop.product.add')).click();
  await saveScreenshotWith(page, 'shop-product-added', t('shop.product.viewCart'));
  await openCart(page, 2);
  await saveScreenshotWith(page, 'shop-cart', 'Lin Wei');

  await getRow(page, 'Lin Wei').click();
  await saveScreenshotWith(page, 'shop-addresses', 'Grandma');
  await getButton(page, t('shop.addresses.add')).click();
  await page.evaluate(() => (window.isLocationDenied = true));
  await getButton(page, t('shop.location.use')).click();
  await saveScreenshotWith(page, 'shop-address-denied', t('common.openSettings'));
  await page.evaluate(() => (window.isLocationDenied = false));
  await getButton(page, t('shop.location.use')).click();
  await getButton(page, t('shop.addresses.save')).click();
  await saveScreenshot(page, 'shop-address-suggestion');

  await goBack(page);
  await goBack(page);
  await getRequestButton(page).click();
  await expectOrderStatus(page, 'requested');
  await saveScreenshot(page, 'shop-order-requested');
});

test('a cart that cannot be ordered', async ({ page }) => {
  const product = await createProduct();
  await signIn(page, (await createPatientAccount()).user.phone);
  await openFromMe(page, 'shop');
  await addToCart(page, product.name);
  await saveProduct({ ...product, price: '27500.00', active: false });
  await page.context().setOffline(true);
  await openCart(page, 1);
  await saveScreenshotWith(page, 'shop-cart-offline', t('errors.network_error'));
  await page.context().setOffline(false);
  await saveScreenshotWith(page, 'shop-cart-problem', t('shop.cart.hasProblem'));
});

test('orders and a membership request', async ({ page }) => {
  const account = await createPatientAccount();
  await signIn(page, account.user.phone);
  await openFromMe(page, 'membership');
  await saveScreenshotWith(page, 'shop-membership', t('shop.membership.request'));
  await getButton(page, t('shop.membership.request')).click();
  await saveScreenshotWith(page, 'shop-membership-requested', t('shop.membership.withdraw'));
  await goBack(page);
  await openFromMe(page, 'orders');
  await saveScreenshotWith(page, 'shop-orders-empty', t('shop.browse'));
  await goBack(page);

  const [video, ...supplies] = await Promise.all(
    ['tears', 'starter kit', 'lancets 33G', 'Otto the Otter'].map(findProduct),
  );
  const orders = {
    paid: await createOrder(account, [video]),
    shipped: await createOrder(account, supplies.slice(0, 1)),
    confirmed: await createOrder(account, supplies),
  };
  await advanceOrder(orders.paid, ['confirmed', 'paid']);
  await advanceOrder(orders.shipped, ['confirmed', 'paid', 'shipped']);
  await advanceOrder(orders.confirmed, ['confirmed']);
  await openFromMe(page, 'orders');
  await saveScreenshotWith(page, 'shop-orders', video.name);
  for (const [status, order] of Object.entries(orders)) {
    await openOrder(page, order);
    await saveScreenshotWith(page, `shop-order-${status}`, t('shop.order.progress'));
    await goBack(page);
  }
  await openOrder(page, orders.confirmed);
  await changeOrderStatus(page, 'cancelled');
  await saveScreenshot(page, 'shop-order-cancelled');
});

test('the admin’s shop screens', async ({ page }) => {
  const order = await createOrder(await createPatientAccount(), [await findProduct(SENSOR_NAME)]);
  await signInToStaffScreen(page, testLogins.admin, t('staff.admin.queues.StaffOrders'));
  await saveScreenshotWith(page, 'shop-admin-orders', SENSOR_NAME);
  await openOrder(page, order);
  await saveScreenshotWith(page, 'shop-admin-order', t('shop.order.progress'));
  await changeOrderStatus(page, 'confirmed');
  await changeOrderStatus(page, 'paid');
  await getButton(page, t('shop.transitions.shipped.action')).click();
  await expect(page.getByRole('status')).toBeHidden();
  await saveScreenshot(page, 'shop-admin-shipment');
  await getButton(page, t('common.close')).click();
  await goBack(page);
  await goBack(page);

  await getRow(page, t('staff.admin.queues.AdminMemberships')).click();
  await saveScreenshotWith(page, 'shop-admin-memberships', 'Demo Dad');
  await goBack(page);

  await getRow(page, t('staff.admin.catalog')).click();
  await saveScreenshotWith(page, 'shop-admin-catalog', SENSOR_NAME);
  await getRow(page, PUMP_NAME).click();
  await saveScreenshotWith(page, 'shop-admin-product', t('shop.editor.save'));
  await getTextbox(page, t('shop.editor.memberPrice')).fill('30000');
  await getTextbox(page, t('shop.editor.description')).fill('');
  await getButton(page, t('shop.editor.save')).click();
  await saveScreenshotWith(page, 'shop-admin-product-invalid', t('shop.editor.memberPriceTooHigh'));
});
