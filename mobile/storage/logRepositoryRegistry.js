import { getLogPrefix } from './keys';
import { LogRepository } from './logRepository';

/** Holds the one repository, and so the one write lock, of each account and profile. */
export class LogRepositoryRegistry {
  constructor({ storage, clock }) {
    this.storage = storage;
    this.clock = clock;
    this.repositories = new Map();
    this.listeners = new Set();
  }

  getRepository(userId, profileId) {
    const key = getLogPrefix(userId, profileId);
    if (!this.repositories.has(key)) {
      const onChange = (change) =>
        this.listeners.forEach((listener) => listener({ profileId, ...change }));
      const { storage, clock } = this;
      this.repositories.set(
        key,
        new LogRepository({ storage, clock, userId, profileId, onChange }),
      );
    }
    return this.repositories.get(key);
  }

  /** Calls `listener({ profileId, isLocalChange, hasEntryChanges })`; returns the unsubscriber. */
  addChangeListener(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
