import { ReconnectingSocket } from './reconnectingSocket';

async function connectClient(overrides) {
  const sockets = [];
  const client = new ReconnectingSocket({
    getAccessToken: async () => 'token',
    openSocket() {
      sockets.push({ createdAtMs: Date.now(), close: jest.fn(), send: jest.fn() });
      return sockets.at(-1);
    },
    onConnect() {},
    onDisconnect() {},
    onEvent() {},
    ...overrides,
  });
  await client.connect();
  return { client, sockets };
}

/** Closes the latest socket and returns the time until the next attempt. */
async function measureRetryDelayMs(sockets) {
  const closedAtMs = Date.now();
  sockets.at(-1).onclose();
  await jest.advanceTimersToNextTimerAsync();
  return sockets.at(-1).createdAtMs - closedAtMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => jest.restoreAllMocks());

test('doubles the retry delay up to 15 seconds', async () => {
  const { sockets } = await connectClient();

  const delaysMs = [];
  while (delaysMs.length < 7) delaysMs.push(await measureRetryDelayMs(sockets));

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('resets the retry delay after a connection', async () => {
  const { sockets } = await connectClient();
  await measureRetryDelayMs(sockets);

  sockets.at(-1).onopen();

  expect(await measureRetryDelayMs(sockets)).toBe(500);
});

test('replaces a connection that does not answer a ping', async () => {
  const { sockets } = await connectClient();
  sockets[0].onopen();

  await jest.advanceTimersByTimeAsync(31_000);

  expect(sockets).toHaveLength(2);
});

test('keeps a connection that answers a ping', async () => {
  const { sockets } = await connectClient();
  sockets[0].onopen();
  sockets[0].send = () => setTimeout(() => sockets[0].onmessage({ data: '{"type":"pong"}' }), 50);

  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets).toHaveLength(1);
});

test('retries if the token refresh fails', async () => {
  const getAccessToken = jest.fn().mockRejectedValueOnce(new Error('offline'));
  const { sockets } = await connectClient({ getAccessToken });

  await jest.advanceTimersByTimeAsync(500);

  expect(sockets).toHaveLength(1);
});

test('opens no socket if disconnected while the token loads', async () => {
  const { client, sockets } = await connectClient();

  client.connect();
  client.disconnect();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
});
