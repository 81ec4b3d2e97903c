import { formatPhoneNumber } from '../../mobile/locales/phoneFormatters';
import { confirmDialog, getButton, getText, getTextbox, signIn } from '../support/actions';
import { callApi, createPatientAccount } from '../support/api';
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

async function openCartWith(page, account, product) {
  await signIn(page, account.user.phone);
  await openFromMe(page, 'shop');
  await addToCart(page, product.name);
  await openCart(page, 1);
}

test('acceptance 11: a member orders a pump at the member price, which reduces stock', async ({
  page,
}) => {
  const pump = await createProduct({ price: '26800.00', memberPrice: '23800.50', stock: 8 });
  await openCartWith(page, await createMemberAccount(), pump);
  await expect(page.getByLabel('Member saving −¥2,999.50')).toBeVisible();

  await getButton(page, 'Add a delivery address').click();
  await getTextbox(page, 'Recipient').fill('Lin Wei');
  await getButton(page, 'Use my location').click();
  await getButton(page, 'Use this').click();
  await getButton(page, 'Save address').click();
  await getButton(page, 'Request order · ¥23,800.50').click();

  await expectOrderStatus(page, 'requested');
  await expect(page.getByLabel('Total ¥23,800.50')).toBeVisible();
  await getButton(page, 'Back').click();
  await openProduct(page, pump.name);
  await expect(getText(page, '7 in stock')).toBeVisible();
  await expect(getButton(page, 'Cart, 0 items')).toBeVisible();
});

test('an order goes from request to completed through staff and admin', async ({
  page,
  openDevice,
}) => {
  const account = await createPatientAccount();
  const order = await createOrder(account, [await createProduct()]);

  await signInToStaffScreen(page, testLogins.doctor, 'Orders');
  await openOrder(page, order);
  await changeOrderStatus(page, 'confirmed');
  await expect(getButton(page, 'Mark as paid')).toBeHidden();

  const adminPage = await openDevice();
  await signInToStaffScreen(adminPage, testLogins.admin, 'Orders');
  await adminPage.getByRole('radio', { name: 'Confirmed' }).click();
  await openOrder(adminPage, order);
  await changeOrderStatus(adminPage, 'paid');
  await getButton(adminPage, 'Mark as shipped').click();
  await getTextbox(adminPage, t('shop.order.tracking')).fill('Express 1234');
  await getButton(adminPage.getByRole('dialog'), 'Mark as shipped').click();
  await changeOrderStatus(adminPage, 'completed');

  expect(await callApi('GET', `/orders/${order.id}`, { account })).toMatchObject({
    status: 'completed',
    trackingNumber: 'Express 1234',
  });
});

test('the cart survives a restart', async ({ page }) => {
  const pump = await createProduct();
  await openCartWith(page, await createPatientAccount(), pump);
  await getTextbox(page, `Quantity of ${pump.name}`).fill('2');
  await expect(page.getByLabel('Total ¥53,600')).toBeVisible();

  await page.reload();
  await openFromMe(page, 'shop');
  await openCart(page, 2);

  await expect(getText(page, 'Members save ¥5,999 on this cart')).toBeVisible();
});

test('a price that changes while the cart is open is shown, and nothing is ordered', async ({
  page,
}) => {
  const account = await createPatientAccount();
  const service = await createProduct({ category: 'service' });
  await openCartWith(page, account, service);
  await expect(getRequestButton(page)).toBeEnabled();

  await saveProduct({ ...service, price: '27000.00' });
  await getRequestButton(page).click();

  await expect(page.getByText('The price changed from ¥26,800 to ¥27,000')).toBeVisible();
  expect((await callApi('GET', '/orders', { account })).results).toEqual([]);
});

test('the order goes to the chosen address', async ({ page }) => {
  const account = await createPatientAccount();
  await createAddress(account, 'Grandma');
  await createAddress(account, 'Lin Wei');
  await openCartWith(page, account, await createProduct());

  await getRow(page, 'Lin Wei').click();
  await page.getByRole('radio', { name: 'Grandma' }).click();
  await getRequestButton(page).click();

  await expectOrderStatus(page, 'requested');
  await expect(getText(page, 'Grandma')).toBeVisible();
});

test('cancelling before payment returns the stock', async ({ page }) => {
  const account = await createPatientAccount();
  const pump = await createProduct({ stock: 1 });
  const order = await createOrder(account, [pump]);
  await signIn(page, account.user.phone);
  await openFromMe(page, 'orders');
  await openOrder(page, order);

  await changeOrderStatus(page, 'cancelled');

  expect((await findProduct(pump.name)).stock).toBe(1);
});

test('a paid video plays from its order', async ({ page }) => {
  const account = await createPatientAccount();
  const videoUrl = 'https://localhost/course.mp4';
  await page.route(videoUrl, (route) => route.fulfill({ path: 'server/dev/demo/video.mp4' }));
  const video = await createProduct({ category: 'video', videoUrl });
  const order = await createOrder(account, [video]);
  await advanceOrder(order, ['confirmed', 'paid']);
  await signIn(page, account.user.phone);
  await openFromMe(page, 'orders');
  await openOrder(page, order);

  const player = page.locator('video');
  await player.evaluate((element) => element.play());

  await expect.poll(() => player.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
});

test('an admin activates a requested membership', async ({ page, openDevice }) => {
  const { user } = await createPatientAccount();
  await signIn(page, user.phone);
  await openFromMe(page, 'membership');
  await getButton(page, 'Request lifetime membership').click();
  await expect(getButton(page, 'Withdraw request')).toBeVisible();

  const adminPage = await openDevice();
  await signInToStaffScreen(adminPage, testLogins.admin, 'Membership requests');
  const request = adminPage.getByRole('group', { name: formatPhoneNumber(user.phone) });
  await getButton(request, 'Activate').click();
  await confirmDialog(adminPage, 'Activate');
  await expect(getText(adminPage, 'Membership activated')).toBeVisible();

  await getButton(page, 'Back').click();
  await openFromMe(page, 'membership');
  await expect(getText(page, 'Active member')).toBeVisible();
});

test('an admin adds a product with a picture', async ({ page }) => {
  await signInToStaffScreen(page, testLogins.admin, t('staff.admin.catalog'));
  await getButton(page, 'Add a product').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a picture').click();
  await (await fileChooser).setFiles('mobile/assets/icon.png');
  const texts = {
    name: 'Quartz sensor',
    brand: 'Lumavie',
    description: 'New',
    price: '19,9',
    memberPrice: '15',
    stock: '12',
  };
  for (const [name, text] of Object.entries(texts)) {
    await getTextbox(page, t(`shop.editor.${name}`)).fill(text);
  }

  await getButton(page, 'Save product').click();

  await expect(getRow(page, 'Quartz sensor').locator('img')).toBeVisible();
  expect(await findProduct('Quartz')).toMatchObject({ price: '19.90', stock: 12 });
});

test('a stock edit does not undo a reservation made while editing', async ({ page }) => {
  const pump = await createProduct({ stock: 8 });
  await signInToStaffScreen(page, testLogins.admin, t('staff.admin.catalog'));
  await openProduct(page, pump.name);
  await getTextbox(page, 'Available stock').fill('18');
  await createOrder(await createPatientAccount(), [pump]);

  await getButton(page, 'Save product').click();
  await expect(page.getByText('The stock went from 8 to 7')).toBeVisible();
  await getTextbox(page, 'Available stock').fill('17');
  await getButton(page, 'Save product').click();

  await expect(getText(page, '17 in stock')).toBeVisible();
});
