import { AppError } from '../domain/errors';

function parseValue(key, text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new AppError('storage_unreadable', `Value of key "${key}" is not valid JSON`, { cause });
  }
}

/** JSON values over AsyncStorage. An unreadable value throws, so that nothing overwrites it. */
export class JsonStorage {
  constructor(asyncStorage) {
    this.asyncStorage = asyncStorage;
  }

  /** Returns the values in the order of `keys`, with null for a missing key. */
  async readValues(keys) {
    if (keys.length === 0) return [];
    const pairs = await this.asyncStorage.multiGet(keys).catch((cause) => {
      throw new AppError('storage_unreadable', `Reading ${keys.length} keys failed`, { cause });
    });
    const textByKey = new Map(pairs);
    return keys.map((key) => parseValue(key, textByKey.get(key) ?? null));
  }

  async readValue(key) {
    const [value] = await this.readValues([key]);
    return value;
  }

  async writeValues(pairs) {
    if (pairs.length === 0) return;
    const textPairs = pairs.map(([key, value]) => [key, JSON.stringify(value)]);
    await this.asyncStorage.multiSet(textPairs).catch((cause) => {
      throw new AppError('storage_write_failed', `Writing ${pairs.length} keys failed`, { cause });
    });
  }

  writeValue(key, value) {
    return this.writeValues([[key, value]]);
  }

  async listKeys(prefix) {
    const keys = await this.asyncStorage.getAllKeys().catch((cause) => {
      throw new AppError('storage_unreadable', `Listing keys with prefix "${prefix}" failed`, {
        cause,
      });
    });
    return keys.filter((key) => key.startsWith(prefix));
  }

  async removeKeys(keys) {
    if (keys.length === 0) return;
    await this.asyncStorage.multiRemove(keys).catch((cause) => {
      throw new AppError('storage_write_failed', `Removing ${keys.length} keys failed`, { cause });
    });
  }

  async removeByPrefix(prefix) {
    await this.removeKeys(await this.listKeys(prefix));
  }
}
