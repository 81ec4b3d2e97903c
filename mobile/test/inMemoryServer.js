import { TEST_APP_CONFIG, TEST_USER } from './factories';
import { ApiError } from '../api/apiError';

export function createRefusal(status, code) {
  return new ApiError({ status, code, message: code });
}

function createResponse(status, body) {
  const text = JSON.stringify(body);
  return {
    status,
    ok: status < 400,
    headers: new Map([['Content-Type', 'application/json']]),
    json: async () => JSON.parse(text),
  };
}

/** The API's routes in memory. A test adds the routes of its own area with `setRoute`. */
export class InMemoryServer {
  isReachable = true;
  changePageSize = 2000;
  requests = [];
  routes = new Map();
  logs = new Map();

  constructor({ user = TEST_USER, profiles = [], getTimeMs = () => Date.now() } = {}) {
    this.user = user;
    this.profiles = profiles;
    this.getTimeMs = getTimeMs;
    this.setRoute('GET /config', () => TEST_APP_CONFIG);
    this.setRoute('GET /me', () => this.user);
    this.setRoute('PATCH /me', ({ body }) => (this.user = { ...this.user, ...body }));
    this.setRoute('GET /profiles', () => this.profiles);
    this.setRoute('POST /auth/sign-out', () => undefined);
    this.setRoute('POST /sync', ({ body }) => this.syncEntries(body));
  }

  /** `handleRequest({ body, params, headers })` returns the JSON body or throws a refusal. */
  setRoute(route, handleRequest) {
    this.routes.set(route, handleRequest);
  }

  refuseRoute(route, status, code) {
    this.setRoute(route, () => Promise.reject(createRefusal(status, code)));
  }

  /** Resolves, when a request arrives, to the `sendResponse(body)` that ends it. */
  suspendRoute(route) {
    return new Promise((resolve) => this.setRoute(route, () => new Promise(resolve)));
  }

  listRequests(route) {
    return this.requests.filter((request) => request.route === route);
  }

  fetch = async (url, { method, headers, body, signal }) => {
    if (!this.isReachable || signal.aborted) throw new TypeError('Network request failed');
    const { pathname, searchParams } = new URL(url);
    const request = {
      route: `${method} ${pathname}`,
      params: Object.fromEntries(searchParams),
      body: typeof body === 'string' ? JSON.parse(body) : body,
      headers,
      signal,
    };
    this.requests.push(request);
    try {
      if (!this.routes.has(request.route)) throw createRefusal(404, 'not_found');
      const responseBody = await this.routes.get(request.route)(request);
      return createResponse(responseBody === undefined ? 204 : 200, responseBody);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return createResponse(error.status, { code: error.code, message: error.message });
    }
  };

  getLog(profileId) {
    if (!this.logs.has(profileId)) this.logs.set(profileId, { revision: 0, rows: new Map() });
    return this.logs.get(profileId);
  }

  /** Returns the stored entries and tombstones. */
  listEntries(profileId) {
    return [...this.getLog(profileId).rows.values()].map((row) => row.entry);
  }

  storeEntry(profileId, entry) {
    const log = this.getLog(profileId);
    const storedEntry = log.rows.get(entry.id)?.entry;
    if (storedEntry && storedEntry.updatedAt >= entry.updatedAt) {
      return { id: entry.id, status: 'superseded', entry: storedEntry };
    }
    log.revision += 1;
    log.rows.set(entry.id, { entry, revision: log.revision });
    return { id: entry.id, status: 'accepted' };
  }

  syncEntries({ profileId, cursor, entries }) {
    if (!this.profiles.some(({ id }) => id === profileId)) {
      throw createRefusal(404, 'profile_not_found');
    }
    const results = entries.map((entry) => this.storeEntry(profileId, entry));
    const changedRows = [...this.getLog(profileId).rows.values()]
      .filter((row) => row.revision > cursor)
      .sort((first, second) => first.revision - second.revision);
    const page = changedRows.slice(0, this.changePageSize);
    return {
      results,
      changes: page.map((row) => row.entry),
      cursor: page.at(-1)?.revision ?? cursor,
      hasMore: changedRows.length > page.length,
      serverTime: new Date(this.getTimeMs()).toISOString(),
    };
  }
}
