import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createRefusal } from '../../test/inMemoryServer';
import { renderApp } from '../../test/renderApp';
import { buildProduct, buildQuote } from '../../test/shopFactories';

const SERVICE = buildProduct({ category: 'service', requiresShipping: false, videoUrl: '' });
const CATALOG_PATH = `/catalog/products/${SERVICE.id}`;

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function renderCart(quote = buildQuote(SERVICE)) {
  const { server } = await renderApp({
    screenName: 'Product',
    params: { productId: SERVICE.id },
    routes: {
      [`GET /products/${SERVICE.id}`]: () => SERVICE,
      'POST /cart-quote': () => quote,
      'POST /orders': () => Promise.reject(createRefusal(504, 'server_error')),
    },
  });
  await pressButton('Add to cart');
  await pressButton('View cart');
  return server;
}

async function renderEditor() {
  const { server } = await renderApp({
    screenName: 'AdminProduct',
    params: { productId: SERVICE.id },
    routes: { [`GET ${CATALOG_PATH}`]: () => SERVICE, [`PUT ${CATALOG_PATH}`]: () => SERVICE },
  });
  await screen.findByLabelText('Price');
  return server;
}

test('a retried order request has the same id', async () => {
  const server = await renderCart();

  await pressButton('Request order · ¥119.90');
  await pressButton('Request order · ¥119.90');

  const [first, second] = server.listRequests('POST /orders');
  expect(second.body).toEqual(first.body);
});

test('a cart whose response was lost opens its order without another request', async () => {
  const existingOrder = { id: 'first', number: '000042', lines: [{ productId: SERVICE.id }] };
  const server = await renderCart(buildQuote(SERVICE, { existingOrder }));

  await pressButton('View order');

  expect(server.listRequests('GET /orders/first')).toHaveLength(1);
  expect(server.listRequests('POST /orders')).toEqual([]);
});

test('denied location keeps what was typed', async () => {
  const location = { requestPermission: async () => false };
  await renderApp({ screenName: 'Address', params: {}, services: { location } });
  fireEvent.changeText(screen.getByLabelText('Street, building and flat'), '8 Sample Lane');

  await pressButton('Use my location');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Street, building and flat')).toHaveDisplayValue('8 Sample Lane');
});

test('a price edit sends a decimal string and no stock', async () => {
  const server = await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Price'), '１２９，５');
  await pressButton('Save product');

  const [{ body }] = server.listRequests(`PUT ${CATALOG_PATH}`);
  expect([body.price, body.stockEdit]).toEqual(['129.50', undefined]);
});

test('a member price above the price is not saved', async () => {
  const server = await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Member price'), '120');
  await pressButton('Save product');

  expect(await screen.findByText('Can’t be above the price')).toBeOnTheScreen();
  expect(server.listRequests(`PUT ${CATALOG_PATH}`)).toEqual([]);
});
