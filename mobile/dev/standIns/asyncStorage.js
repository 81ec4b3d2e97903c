import { delMany, getMany, keys, setMany } from 'idb-keyval';

/** AsyncStorage over IndexedDB. Its own browser build uses localStorage, which holds only 5 MB. */
export const asyncStorage = {
  async multiGet(requestedKeys) {
    const values = await getMany(requestedKeys);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (pairs) => setMany(pairs),
  multiRemove: (removedKeys) => delMany(removedKeys),
  getAllKeys: () => keys(),
};
