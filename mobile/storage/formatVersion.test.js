import { checkFormatVersion } from './formatVersion';
import { JsonStorage } from './jsonStorage';
import { MemoryStorage } from '../test/memoryStorage';

test('a new store gets the format version', async () => {
  const storage = new JsonStorage(new MemoryStorage());

  await checkFormatVersion(storage);

  expect(await storage.readValue('formatVersion')).toBe(1);
});

test('a store of a later format is refused', async () => {
  const storage = new JsonStorage(new MemoryStorage());
  await storage.writeValue('formatVersion', 2);

  await expect(checkFormatVersion(storage)).rejects.toMatchObject({
    code: 'storage_version_unsupported',
  });
});
