import { createTestClient } from '../test/createTestClient';
import { createRefusal } from '../test/inMemoryServer';

function createClientWithExpiredToken() {
  const client = createTestClient();
  client.server.setRoute('POST /auth/refresh', () => ({ access: 'renewed', refresh: 'rotated' }));
  client.server.setRoute('GET /me', ({ headers }) => {
    if (headers.Authorization !== 'Bearer renewed') throw createRefusal(401, 'token_not_valid');
    return { displayName: 'Mum' };
  });
  return client;
}

function createToken(expiresInSeconds) {
  const payload = JSON.stringify({ exp: Date.now() / 1000 + expiresInSeconds });
  return `header.${Buffer.from(payload).toString('base64url')}.signature`;
}

test('repeats a request after refreshing its token', async () => {
  const { apiClient } = createClientWithExpiredToken();

  await expect(apiClient.sendRequest({ path: '/me' })).resolves.toEqual({ displayName: 'Mum' });
});

test('concurrent requests share one refresh', async () => {
  const { apiClient, server } = createClientWithExpiredToken();

  await Promise.all([1, 2, 3].map(() => apiClient.sendRequest({ path: '/me' })));

  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh token expires the session', async () => {
  const { apiClient, server } = createClientWithExpiredToken();
  server.refuseRoute('POST /auth/refresh', 401, 'token_not_valid');

  await expect(apiClient.sendRequest({ path: '/me' })).rejects.toMatchObject({
    code: 'session_expired',
  });
});

test('a server error during a refresh keeps the tokens', async () => {
  const { apiClient, server } = createClientWithExpiredToken();
  server.refuseRoute('POST /auth/refresh', 503, 'server_error');

  await apiClient.sendRequest({ path: '/me' }).catch(() => {});

  await expect(apiClient.readAccessToken()).resolves.toBe('access');
});

test('a token that is about to expire is renewed before it is handed out', async () => {
  const { apiClient } = createClientWithExpiredToken();
  await apiClient.tokenRepository.writeTokens({ access: createToken(10), refresh: 'refresh' });

  await expect(apiClient.getValidAccessToken()).resolves.toBe('renewed');
});

test('an unanswered request times out', async () => {
  const { apiClient, server } = createTestClient();
  server.setRoute(
    'GET /me',
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );

  await expect(apiClient.sendRequest({ path: '/me', timeoutMs: 1 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

test('query parameters stay text', async () => {
  const { apiClient, server } = createTestClient();

  await apiClient.sendRequest({
    path: '/me',
    params: { search: 'a&role=admin #米', cursor: null },
  });

  expect(server.requests[0].params).toEqual({ search: 'a&role=admin #米' });
});
