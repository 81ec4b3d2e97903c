import { JsonStorage } from './jsonStorage';

test.each([
  ['readValues', 'multiGet', ['key'], 'storage_unreadable'],
  ['listKeys', 'getAllKeys', 'prefix', 'storage_unreadable'],
  ['writeValues', 'multiSet', [['key', 1]], 'storage_write_failed'],
  ['removeKeys', 'multiRemove', ['key'], 'storage_write_failed'],
])('%s reports a failure of %s', async (methodName, nativeMethodName, argument, expectedCode) => {
  const storage = new JsonStorage({ [nativeMethodName]: () => Promise.reject(new Error('I/O')) });

  await expect(storage[methodName](argument)).rejects.toMatchObject({ code: expectedCode });
});
