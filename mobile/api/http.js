import { ApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 20_000;

/**
 * @typedef {object} ApiRequest
 * @property {string} path
 * @property {string} [method]
 * @property {object} [params] Query parameters; null, undefined and empty ones are left out.
 * @property {object | FormData} [body]
 * @property {number} [timeoutMs]
 * @property {AbortSignal} [signal]
 * @property {boolean} [isPublic] True if the endpoint takes no token.
 */

function buildUrl(baseUrl, { path, params = {} }) {
  const pairs = Object.entries(params).filter(([, value]) => (value ?? '') !== '');
  return pairs.length > 0 ? `${baseUrl}${path}?${new URLSearchParams(pairs)}` : baseUrl + path;
}

function buildFetchOptions({ method = 'GET', body }, accessToken) {
  const headers = { Accept: 'application/json' };
  if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
  if (body === undefined || body instanceof FormData) return { method, headers, body };
  headers['Content-Type'] = 'application/json';
  return { method, headers, body: JSON.stringify(body) };
}

async function readResponseBody(response) {
  const { status } = response;
  if (status === 204) return null;
  // A proxy's error page or a Wi-Fi sign-in page is not the API's answer.
  if (!response.headers.get('Content-Type')?.includes('application/json')) {
    throw new ApiError({ status, code: 'server_error', message: `Status ${status} without JSON` });
  }
  const body = await response.json();
  if (!response.ok) throw new ApiError({ ...body, status });
  return body;
}

/**
 * Sends one request and returns its JSON body. Every failure is thrown as an ApiError.
 * @param {ApiRequest} request
 */
export async function sendHttpRequest({ fetch, apiBaseUrl }, request, accessToken) {
  const { signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeoutId = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    const options = { ...buildFetchOptions(request, accessToken), signal: controller.signal };
    return await readResponseBody(await fetch(buildUrl(apiBaseUrl, request), options));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const abortCode = signal?.aborted ? 'cancelled' : 'timeout';
    const code = controller.signal.aborted ? abortCode : 'network_error';
    throw new ApiError({ status: 0, code, message: `${request.path}: ${error.message}` });
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', abortRequest);
  }
}
