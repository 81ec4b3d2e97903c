/** The server's list of a profile's paired devices. */
export const DEVICES_DOCUMENT = 'devices';

/** This phone's `{ peripheralId, cursor, lastSyncAt }` by device id. */
export const IMPORT_STATES_DOCUMENT = 'deviceImportStates';
