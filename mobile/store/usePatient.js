import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';

import { callEndpoint } from './callEndpoint';
import { createRemoteLogSource } from './remoteLogSource';
import { careApi, useGetPatientQuery } from '../api/careApi';

/**
 * Queries one of a staff member's patients. `logSource` reads that patient's log from the server,
 * and is replaced whenever the patient is fetched again, so that the log is as recent as the rest.
 */
export function usePatient(patientId) {
  const dispatch = useDispatch();
  const query = useGetPatientQuery(patientId);
  const { fulfilledTimeStamp } = query;

  const logSource = useMemo(() => {
    if (!fulfilledTimeStamp) return undefined;
    const { fetchPatientEntries } = careApi.endpoints;
    return createRemoteLogSource((firstDay, lastDay) =>
      dispatch(callEndpoint(fetchPatientEntries, { patientId, firstDay, lastDay })),
    );
  }, [dispatch, patientId, fulfilledTimeStamp]);

  // RTK Query keeps the last data after an error. It stays hidden until a request succeeds.
  const [hasAccessEnded, setHasAccessEnded] = useState(false);
  if (!hasAccessEnded && query.error?.code === 'not_found') setHasAccessEnded(true);
  if (hasAccessEnded && query.status === 'fulfilled') setHasAccessEnded(false);

  const currentData = hasAccessEnded ? undefined : query.currentData;
  return { ...query, currentData, hasAccessEnded, logSource };
}
