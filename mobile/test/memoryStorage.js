const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** AsyncStorage in memory, with Android's size limit for one value. */
export class MemoryStorage {
  values = new Map();
  /** Writes and removals of single keys succeed this many more times, and then throw. */
  remainingWriteCount = Infinity;

  async multiGet(keys) {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiSet(pairs) {
    for (const [key, value] of pairs) {
      const byteCount = Buffer.byteLength(value);
      if (byteCount > MAX_VALUE_BYTES) {
        throw new Error(
          `Value of "${key}" must be at most ${MAX_VALUE_BYTES} bytes, got ${byteCount}`,
        );
      }
      this.countWrite();
      this.values.set(key, value);
    }
  }

  async multiRemove(keys) {
    for (const key of keys) {
      this.countWrite();
      this.values.delete(key);
    }
  }

  countWrite() {
    if (this.remainingWriteCount === 0) throw new Error('remainingWriteCount is 0');
    this.remainingWriteCount -= 1;
  }
}
