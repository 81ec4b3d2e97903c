import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';

// Changing this namespace or a name's layout would duplicate every entry that is imported again.
const DEVICE_NAMESPACE = '6f0b7c1e-52d4-4a39-9c57-3e8a41d2b6f5';

/** Returns the same id on every phone. `vendor` identifies a device that has no `serial`. */
export function createDeviceId({ profileId, serial, vendor }) {
  const name = serial?.trim() ? `serial:${serial.trim()}` : `vendor:${vendor}`;
  return createUuidV5(`${profileId}:${name}`.toLowerCase(), DEVICE_NAMESPACE);
}

const namespaceByDeviceId = new Map();

function getNamespace(deviceId) {
  if (!namespaceByDeviceId.has(deviceId)) namespaceByDeviceId.set(deviceId, parseUuid(deviceId));
  return namespaceByDeviceId.get(deviceId);
}

/**
 * `kind` is the entry's readingKind or insulinKind, if any. `clockTime` is the source's own clock as
 * YYYY-MM-DDTHH:mm:ss, before any time zone is applied. `occurrence` counts from 0 among the
 * device's entries of that type and kind at that clock time.
 */
export function createImportedEntryId({ deviceId, type, kind = '', clockTime, occurrence = 0 }) {
  return createUuidV5(`${type}:${kind}:${clockTime}:${occurrence}`, getNamespace(deviceId));
}
