import { DEVICES_DOCUMENT, IMPORT_STATES_DOCUMENT } from './deviceDocuments';
import { devicesApi } from '../../api/devicesApi';
import { downloadRecords, readIdentity } from '../../domain/bluetooth/download';
import { saveDownload } from '../../domain/bluetooth/saveDownload';
import { AppError } from '../../domain/errors';
import { createDeviceId } from '../../domain/import/importIds';
import { callEndpoint } from '../callEndpoint';
import { readProfileDocument, updateProfileDocument } from '../profileDocuments';
import { selectProfiles, selectUserId } from '../sessionSlice';
import { selectIsOnline } from '../syncSlice';

const { endpoints } = devicesApi;

/** Downloads a peripheral's new records, and saves nothing. `expectedDeviceId` is optional. */
export function downloadFromPeripheral({ profileId, peripheralId, expectedDeviceId, onProgress }) {
  return async (dispatch, getState, { services: { bluetooth } }) => {
    try {
      const connection = await bluetooth.connectPeripheral(peripheralId);
      const identity = await readIdentity(connection);
      const { kind, model, serial } = identity;
      const deviceId = createDeviceId({ profileId, serial, vendor: model });
      if (expectedDeviceId && deviceId !== expectedDeviceId) {
        const message = `deviceId must be ${expectedDeviceId}, got ${deviceId}`;
        throw new AppError('device_mismatch', message);
      }
      const importStates = await dispatch(readProfileDocument(IMPORT_STATES_DOCUMENT, profileId));
      const cursor = importStates?.[deviceId]?.cursor;
      const download = await downloadRecords({ connection, kind, cursor, onProgress });
      return { ...download, profileId, deviceId, peripheralId, identity };
    } finally {
      await bluetooth.disconnectPeripheral(peripheralId);
    }
  };
}

function removeFromOfflineCopies({ model, serial }) {
  const omitDevice = (devices) =>
    devices && devices.filter((device) => device.model !== model || device.serial !== serial);
  return async (dispatch, getState) => {
    for (const { id } of selectProfiles(getState())) {
      await dispatch(updateProfileDocument(DEVICES_DOCUMENT, id, omitDevice));
    }
  };
}

export function pairDevice({ profileId, deviceId, identity }, shouldReassign) {
  return async (dispatch) => {
    // Otherwise the previous profile could still import from the device offline.
    if (shouldReassign) await dispatch(removeFromOfflineCopies(identity));
    const body = { ...identity, shouldReassign };
    return dispatch(callEndpoint(endpoints.pairDevice, { profileId, id: deviceId, body }));
  };
}

/** Prefers the server's list, because another member may have moved the device to a sibling. */
export function getPairedDevice({ profileId, deviceId }) {
  return async (dispatch, getState) => {
    const readOfflineCopy = () => dispatch(readProfileDocument(DEVICES_DOCUMENT, profileId));
    const devices = selectIsOnline(getState())
      ? await dispatch(callEndpoint(endpoints.listDevices, profileId)).catch(readOfflineCopy)
      : await readOfflineCopy();
    const device = devices?.find(({ id }) => id === deviceId);
    if (!device) throw new AppError('device_not_paired', `Device ${deviceId} is not paired`);
    return device;
  };
}

/** Resolves to saveDownload's result. The cursor is written after the entries that it covers. */
export function importDownload(download, options) {
  return async (dispatch, getState, { clock, logRepositories }) => {
    const { profileId, deviceId, peripheralId, nextCursor, error } = download;
    const log = logRepositories.getRepository(selectUserId(getState()), profileId);
    const result = await saveDownload(log, download, options);
    const changes = { peripheralId, cursor: nextCursor };
    if (!error) changes.lastSyncAt = new Date(clock.getServerTimeMs()).toISOString();
    const applyChanges = (states) => ({
      ...states,
      [deviceId]: { ...states?.[deviceId], ...changes },
    });
    // A failed write only repeats the download next time, and must not hide the result's alerts.
    await dispatch(updateProfileDocument(IMPORT_STATES_DOCUMENT, profileId, applyChanges)).catch(
      () => {},
    );
    return result;
  };
}
