import { AppError } from '../domain/errors';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

/** Stamps a new store, and refuses one that a later release wrote. */
export async function checkFormatVersion(storage) {
  const storedVersion = await storage.readValue(FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await storage.writeValue(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (storedVersion !== FORMAT_VERSION) {
    throw new AppError(
      'storage_version_unsupported',
      `formatVersion must be ${FORMAT_VERSION}, got ${storedVersion}`,
    );
  }
}
