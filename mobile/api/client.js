import { Mutex } from 'async-mutex';
import { jwtDecode } from 'jwt-decode';

import { ApiError } from './apiError';
import { sendHttpRequest } from './http';

const TOKEN_EXPIRY_MARGIN_MS = 60_000;

function createSessionExpiredError() {
  return new ApiError({ status: 401, code: 'session_expired', message: 'No valid refresh token' });
}

/** Authenticates requests, and runs one token refresh at a time. */
export class ApiClient {
  constructor({ services, tokenRepository, clock }) {
    this.services = services;
    this.tokenRepository = tokenRepository;
    this.clock = clock;
    this.tokenMutex = new Mutex();
  }

  /** @param {import('./http').ApiRequest} request */
  async sendRequest(request) {
    if (request.isPublic) return sendHttpRequest(this.services, request);
    const accessToken = await this.readAccessToken();
    try {
      return await sendHttpRequest(this.services, request, accessToken);
    } catch (error) {
      if (error.status !== 401) throw error;
      return sendHttpRequest(this.services, request, await this.refreshAccessToken(accessToken));
    }
  }

  /** Returns an unexpired token, for a WebSocket or an image request that cannot retry on 401. */
  async getValidAccessToken() {
    const accessToken = await this.readAccessToken();
    const remainingMs = jwtDecode(accessToken).exp * 1000 - this.clock.getServerTimeMs();
    return remainingMs > TOKEN_EXPIRY_MARGIN_MS
      ? accessToken
      : this.refreshAccessToken(accessToken);
  }

  /** Removes the tokens from the phone, and revokes them if the server can be reached. */
  revokeTokens() {
    return this.tokenMutex.runExclusive(async () => {
      const tokens = await this.tokenRepository.readTokens();
      if (!tokens) return;
      await this.tokenRepository.removeTokens();
      this.postRefreshToken('/auth/sign-out', tokens).catch(() => {});
    });
  }

  async readAccessToken() {
    const tokens = await this.tokenRepository.readTokens();
    if (!tokens) throw createSessionExpiredError();
    return tokens.access;
  }

  refreshAccessToken(expiredAccessToken) {
    return this.tokenMutex.runExclusive(async () => {
      const tokens = await this.tokenRepository.readTokens();
      if (!tokens) throw createSessionExpiredError();
      if (tokens.access !== expiredAccessToken) return tokens.access;
      try {
        const newTokens = await this.postRefreshToken('/auth/refresh', tokens);
        await this.tokenRepository.writeTokens(newTokens);
        return newTokens.access;
      } catch (error) {
        if (error.code !== 'token_not_valid') throw error;
        await this.tokenRepository.removeTokens();
        throw createSessionExpiredError();
      }
    });
  }

  postRefreshToken(path, { refresh }) {
    return sendHttpRequest(this.services, { path, method: 'POST', body: { refresh } });
  }
}
