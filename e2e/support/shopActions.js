import { randomInt, randomUUID } from 'node:crypto';

import { confirmDialog, getButton, getText, openTab, signIn } from './actions';
import { callApi, createPatientAccount, createSession } from './api';
import { expect, t, testLogins } from './fixtures';
import { getRow } from './profileActions';

async function callAsAdmin(method, path, body) {
  return callApi(method, path, { account: await createSession(testLogins.admin), body });
}

export function saveProduct({ id, ...body }) {
  return callAsAdmin('PUT', `/catalog/products/${id}`, body);
}

/** Creates a pump with a unique name, or with `overrides` any other product. */
export function createProduct({ stock = 8, ...overrides } = {}) {
  return saveProduct({
    id: randomUUID(),
    category: 'pump',
    name: `Model ${randomInt(1e5, 1e6)}`,
    brand: 'Tidewell',
    description: 'Comes with a start-up session at the clinic.',
    price: '26800.00',
    memberPrice: '23800.50',
    active: true,
    stockEdit: { expected: 0, new: stock },
    ...overrides,
  });
}

export async function findProduct(search) {
  const { results } = await callAsAdmin('GET', `/products?${new URLSearchParams({ search })}`);
  return results[0];
}

export function createAddress(account, recipientName = 'Lin Wei') {
  const body = {
    recipientName,
    phone: account.user.phone,
    region: 'Xihu, Hangzhou, Zhejiang',
    street: 'Flat 502, 8 Sample Lane',
  };
  return callApi('PUT', `/addresses/${randomUUID()}`, { account, body });
}

/** Requests one unit of each product at its regular price. */
export async function createOrder(account, products) {
  const lines = products.map(({ id, price }) => ({ productId: id, qty: 1, unitPrice: price }));
  const { id: addressId } = await createAddress(account);
  return callApi('POST', '/orders', { account, body: { id: randomUUID(), lines, addressId } });
}

export async function advanceOrder(order, statuses) {
  for (const status of statuses) {
    const body = { status, trackingNumber: 'Sample Express 7730 0418 2265' };
    await callAsAdmin('PUT', `/orders/${order.id}/status`, body);
  }
}

export async function createMemberAccount() {
  const account = await createPatientAccount();
  await callApi('PATCH', '/me', { account, body: { displayName: 'Lin Wei' } });
  await callApi('POST', '/membership', { account });
  await callAsAdmin('POST', `/memberships/${account.user.id}/activate`);
  return account;
}

/** Opens `rowName` of the Me tab: shop, orders or membership. */
export async function openFromMe(page, rowName) {
  await openTab(page, 'Me');
  await getRow(page, t(`me.${rowName}`)).click();
}

export async function signInToStaffScreen(page, phone, title) {
  await signIn(page, phone);
  await openTab(page, 'Staff');
  await getRow(page, title).click();
}

export async function openProduct(page, name) {
  await page.getByRole('searchbox').fill(name);
  await getRow(page, name).click();
}

/** Adds a product from the shop's list, and returns to the list. */
export async function addToCart(page, name) {
  await openProduct(page, name);
  await getButton(page, t('shop.product.add')).click();
  await expect(getButton(page, t('shop.product.viewCart'))).toBeVisible();
  await getButton(page, t('common.back')).click();
}

export function openCart(page, count) {
  return getButton(page, t('shop.cart.open', { count })).click();
}

export function getRequestButton(page) {
  return page.getByRole('button', { name: t('shop.cart.request') });
}

export function openOrder(page, { number }) {
  return getRow(page, t('shop.order.title', { number })).click();
}

export function expectOrderStatus(page, status) {
  return expect(getText(page, t(`shop.order.headlines.${status}`))).toBeVisible();
}

export async function changeOrderStatus(page, status) {
  const label = t(`shop.transitions.${status}.action`);
  await getButton(page, label).click();
  await confirmDialog(page, label);
  await expectOrderStatus(page, status);
}
