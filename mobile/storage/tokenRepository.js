const TOKENS_KEY = 'tokens';

/** The `{ access, refresh }` pair in the platform's secure storage. */
export class TokenRepository {
  constructor(secureStorage) {
    this.secureStorage = secureStorage;
  }

  async readTokens() {
    return JSON.parse(await this.secureStorage.getItem(TOKENS_KEY));
  }

  writeTokens(tokens) {
    return this.secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  }

  removeTokens() {
    return this.secureStorage.removeItem(TOKENS_KEY);
  }
}
