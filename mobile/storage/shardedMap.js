import { splitIntoBatches } from '../domain/batches';

const SHARDS_PER_WRITE = 16;

/** A stored map from UUID to value, split by the first two hex digits to keep each key small. */
export class ShardedMap {
  constructor(storage, prefix) {
    this.storage = storage;
    this.prefix = prefix;
  }

  getShardKey(id) {
    return this.prefix + id.slice(0, 2);
  }

  async readShards(keys) {
    const shards = await this.storage.readValues(keys);
    return new Map(keys.map((key, index) => [key, shards[index] ?? {}]));
  }

  /** Returns the values in the order of `ids`, with undefined for a missing id. */
  async readValues(ids) {
    const shards = await this.readShards([...new Set(ids.map((id) => this.getShardKey(id)))]);
    return ids.map((id) => shards.get(this.getShardKey(id))[id]);
  }

  /** Returns up to `maxCount` matching values, reading no more shards than that takes. */
  async findValues(isMatch, maxCount = Infinity) {
    const values = [];
    for (const key of await this.storage.listKeys(this.prefix)) {
      if (values.length >= maxCount) break;
      values.push(...Object.values(await this.storage.readValue(key)).filter(isMatch));
    }
    return values.slice(0, maxCount);
  }

  /** Writes an iterable of `[id, value]`. The optional `onProgress` receives fractions up to 1. */
  async writeValues(pairs, onProgress) {
    const pairsByKey = new Map();
    for (const pair of pairs) {
      const key = this.getShardKey(pair[0]);
      if (!pairsByKey.has(key)) pairsByKey.set(key, []);
      pairsByKey.get(key).push(pair);
    }
    const keyBatches = splitIntoBatches([...pairsByKey.keys()], SHARDS_PER_WRITE);
    for (const [batchIndex, keys] of keyBatches.entries()) {
      const shards = await this.readShards(keys);
      const emptyKeys = [];
      for (const [key, shard] of shards) {
        for (const [id, value] of pairsByKey.get(key)) shard[id] = value;
        if (Object.values(shard).every((value) => value === undefined)) emptyKeys.push(key);
      }
      await this.storage.writeValues([...shards].filter(([key]) => !emptyKeys.includes(key)));
      await this.storage.removeKeys(emptyKeys);
      onProgress?.((batchIndex + 1) / keyBatches.length);
    }
  }

  removeValues(ids) {
    // JSON omits a property whose value is undefined.
    return this.writeValues(ids.map((id) => [id, undefined]));
  }

  removeAll() {
    return this.storage.removeByPrefix(this.prefix);
  }
}
