import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { waitFor } from '@testing-library/react-native';
import NodeWebSocket from 'ws';

import { baseApi } from './baseApi';
import { connectChat } from './chatConnection';
import { consultationsApi } from './consultationsApi';
import { createAppStore } from '../store/createAppStore';
import { createDataLayer } from '../sync/dataLayer';
import { createTestServices } from '../test/createTestServices';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const CONSULTATION_ID = 'consultation-1';
const RECONNECT_TIMEOUT_MS = 40_000;
const { listMessages } = consultationsApi.endpoints;

let echoServer;
let chat;

async function startEchoServer(port = 0) {
  const python = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  const child = spawn(python, ['-m', 'dev.echo_server', port], { cwd: SERVER_DIRECTORY });
  const [output] = await once(child.stdout, 'data');
  return { child, port: Number(output) };
}

async function stopEchoServer() {
  echoServer.child.kill();
  await once(echoServer.child, 'exit');
}

/** Opens a chat whose HTTP API has `storedIds`, and whose socket goes to the echo server. */
async function openChat(storedIds) {
  const services = createTestServices({}, { apiBaseUrl: `http://127.0.0.1:${echoServer.port}` });
  const openSocket = jest.fn((url) => new NodeWebSocket(url).on('error', () => {}));
  const sendRequest = jest.fn(async ({ params }) => ({
    messages: storedIds.filter((id) => id > params.after).map((id) => ({ id })),
    hasMore: false,
  }));
  const apiClient = { getValidAccessToken: async () => 'token', sendRequest };
  const store = createAppStore({
    services: { ...services, webSocket: { openSocket } },
    dataLayer: { ...createDataLayer(services), apiClient },
  });
  await store.dispatch(listMessages.initiate(CONSULTATION_ID));
  const listeners = { onConnectionChange: jest.fn(), onEvent: jest.fn() };
  const connection = store.dispatch(connectChat(CONSULTATION_ID, listeners));
  await waitFor(() => expect(listeners.onConnectionChange).toHaveBeenCalledWith(true));
  return { ...listeners, connection, openSocket, sendRequest, store, storedIds };
}

/** The echo server returns `event`, so the client receives it as a server event. */
function echoEvent(event) {
  chat.openSocket.mock.results.at(-1).value.send(JSON.stringify(event));
}

function listCachedIds() {
  const { data } = listMessages.select(CONSULTATION_ID)(chat.store.getState());
  return data.map((message) => message.id);
}

beforeEach(async () => {
  echoServer = await startEchoServer();
  chat = await openChat([1]);
});

afterEach(async () => {
  chat.connection.disconnect();
  chat.store.dispatch(baseApi.util.resetApiState());
  await stopEchoServer();
});

test('reconnects after a server restart and fetches the messages after its last id', async () => {
  chat.onConnectionChange.mockImplementation((isConnected) => {
    if (isConnected) chat.storedIds.push(2, 3);
  });

  await stopEchoServer();
  echoServer = await startEchoServer(echoServer.port);

  await waitFor(() => expect(listCachedIds()).toEqual([1, 2, 3]), {
    timeout: RECONNECT_TIMEOUT_MS,
  });
  expect(chat.sendRequest.mock.lastCall[0].params).toEqual({ after: 1 });
});

test('adds a repeated message event once', async () => {
  echoEvent({ type: 'message', message: { id: 2 } });
  echoEvent({ type: 'message', message: { id: 2 } });

  await waitFor(() => expect(chat.onEvent).toHaveBeenCalledTimes(2));
  expect(listCachedIds()).toEqual([1, 2]);
});

test.each([
  { type: 'message', message: { id: 3 } },
  { type: 'pong', lastMessageId: 3 },
])('fetches the missed messages that a $type event reveals', async (event) => {
  chat.storedIds.push(2, 3);

  echoEvent(event);

  await waitFor(() => expect(listCachedIds()).toEqual([1, 2, 3]));
});
