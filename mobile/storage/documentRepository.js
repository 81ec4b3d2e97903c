import { Mutex } from 'async-mutex';

import { getDocumentKey } from './keys';

/**
 * @typedef {object} DocumentDefinition A small JSON value that belongs to one account.
 * @property {string} name
 * @property {*} defaultValue
 * @property {boolean} [keepAfterSignOut] True if the phone holds the only copy.
 */

export class DocumentRepository {
  constructor(storage) {
    this.storage = storage;
    this.mutex = new Mutex();
  }

  async readDocument(userId, definition) {
    const value = await this.storage.readValue(getDocumentKey(userId, definition));
    return value ?? definition.defaultValue;
  }

  /** Stores and returns `computeValue(currentValue)`. Updates are serialised. */
  updateDocument(userId, definition, computeValue) {
    return this.mutex.runExclusive(async () => {
      const value = computeValue(await this.readDocument(userId, definition));
      await this.storage.writeValue(getDocumentKey(userId, definition), value);
      return value;
    });
  }
}
