import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { DEVICES_DOCUMENT, IMPORT_STATES_DOCUMENT } from './deviceDocuments';
import { useListDevicesQuery, useUpdateDeviceMutation } from '../../api/devicesApi';
import { useOfflineCopy, useProfileDocument } from '../profileDocuments';
import { selectIsOnline } from '../syncSlice';

/** Returns the time of this phone's last import from `device`, if the server lacks it. */
function findUnreportedSyncTime(device, importStates) {
  const lastSyncAt = importStates?.[device.id]?.lastSyncAt;
  const isReported = Date.parse(device.lastSyncAt) >= Date.parse(lastSyncAt);
  return isReported ? undefined : lastSyncAt;
}

/** Queries the profile's paired devices, offline too, and reports this phone's last sync times. */
export function useDevices(profileId) {
  const serverQuery = useListDevicesQuery(profileId);
  const query = useOfflineCopy(DEVICES_DOCUMENT, profileId, serverQuery);
  const { currentData: importStates } = useProfileDocument(IMPORT_STATES_DOCUMENT, profileId);
  const [updateDevice] = useUpdateDeviceMutation();
  const isOnline = useSelector(selectIsOnline);

  const devices = query.currentData?.map((device) => ({
    ...device,
    lastSyncAt: findUnreportedSyncTime(device, importStates) ?? device.lastSyncAt,
    peripheralId: importStates?.[device.id]?.peripheralId,
  }));

  // One report at a time: each refreshes the list, which yields the next.
  const id = query.currentData?.find((device) => findUnreportedSyncTime(device, importStates))?.id;
  const lastSyncAt = importStates?.[id]?.lastSyncAt;
  useEffect(() => {
    if (isOnline && id) updateDevice({ profileId, id, body: { lastSyncAt } });
  }, [isOnline, profileId, id, lastSyncAt, updateDevice]);

  return { ...query, currentData: devices };
}
