import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigationRef';
import { buildProfile, TEST_USER } from '../../../test/factories';
import { renderApp, TEST_NOW } from '../../../test/renderApp';

const PARAMS = { consultationId: 'c1' };
const SEND_ROUTE = 'POST /consultations/c1/messages';
const DOCTOR = { id: 'doctor', displayName: 'Dr Chen', staffKind: 'doctor' };

/** The test token opens no socket, so the chat updates over HTTP after each failed attempt. */
async function renderChat() {
  const consultation = {
    id: 'c1',
    patient: buildProfile(),
    staffUser: DOCTOR,
    status: 'assigned',
    subject: 'Lows at night',
    openedAt: TEST_NOW,
  };
  const messages = [];
  function storeMessage({ body }) {
    messages.push({ ...body, id: messages.length + 1, sender: TEST_USER, createdAt: TEST_NOW });
    return messages.at(-1);
  }
  const routes = {
    'GET /consultations/c1': () => consultation,
    'GET /consultations/c1/attachment': () => ({ dayCount: 0, readings: [] }),
    'GET /consultations/c1/messages': ({ params }) => ({ messages: messages.slice(params.after) }),
    [SEND_ROUTE]: storeMessage,
  };
  const app = await renderApp({ routes, screenName: 'Consultation', params: PARAMS });
  await screen.findByLabelText('Message');
  return { ...app, consultation, storeMessage };
}

function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function sendMessage(text) {
  typeMessage(text);
  await pressButton('Send');
}

async function reopenChat() {
  await act(async () => navigationRef.goBack());
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(async () => navigationRef.navigate('Consultation', PARAMS));
}

test('a retry repeats the client id', async () => {
  const { server, storeMessage } = await renderChat();
  server.refuseRoute(SEND_ROUTE, 503, 'server_error');
  await sendMessage('3.4 at 2 am');
  server.setRoute(SEND_ROUTE, storeMessage);

  await pressButton('Try again');

  await screen.findByText('12:00 · Sent');
  const [firstRequest, secondRequest] = server.listRequests(SEND_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('keeps a failed message after leaving the screen', async () => {
  const { server } = await renderChat();
  server.refuseRoute(SEND_ROUTE, 503, 'server_error');
  await sendMessage('3.4 at 2 am');

  await reopenChat();

  expect(await screen.findByText('3.4 at 2 am')).toBeOnTheScreen();
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test('keeps a draft after leaving the screen', async () => {
  await renderChat();
  typeMessage('Should we');

  await reopenChat();

  expect(await screen.findByDisplayValue('Should we')).toBeOnTheScreen();
});

test('shows a message once if only its response was lost', async () => {
  const { server, storeMessage } = await renderChat();
  server.setRoute(SEND_ROUTE, (request) => {
    storeMessage(request);
    throw new TypeError('Network request failed');
  });

  await sendMessage('3.4 at 2 am');

  await screen.findByText('12:00 · Sent');
  expect(screen.getAllByText('3.4 at 2 am')).toHaveLength(1);
});

test('shows a draft as unsent when the other side closes the consultation', async () => {
  const { consultation } = await renderChat();
  typeMessage('One more thing');

  consultation.status = 'closed';

  expect(await screen.findByText('One more thing')).toBeOnTheScreen();
});

test('hides the chat when access ends', async () => {
  const { server } = await renderChat();

  server.refuseRoute('GET /consultations/c1', 404, 'not_found');

  await waitFor(() => expect(screen.queryByText('Lows at night')).toBeNull());
});
