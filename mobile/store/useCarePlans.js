import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { updateDocument, useDocument } from './documents';
import { selectProfileById } from './sessionSlice';
import { useListCarePlansQuery } from '../api/careApi';

function getCarePlansDocument(profileId) {
  return { name: `carePlans:${profileId}`, defaultValue: null };
}

function storeCarePlans(profileId, plans) {
  // updateSession removes a lost profile's documents under this lock; a late write would remain.
  return (dispatch, getState, { sessionMutex }) =>
    sessionMutex.runExclusive(async () => {
      if (!selectProfileById(getState(), profileId)) return;
      await dispatch(updateDocument(getCarePlansDocument(profileId), () => plans));
    });
}

/**
 * Queries the profile's care plans and their follow-ups, both newest first: the server's answer, or
 * else the copy on the phone. `currentData` is undefined while there is neither.
 * @returns {{ currentData?: import('../api/schema').components['schemas']['CarePlan'][],
 *   error?: object, isFetching: boolean, refetch: Function }}
 */
export function useCarePlans(profileId) {
  const dispatch = useDispatch();
  const [storedQuery] = useDocument(useMemo(() => getCarePlansDocument(profileId), [profileId]));
  const { currentData: plans, error, isFetching, refetch } = useListCarePlansQuery(profileId);

  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  useEffect(() => {
    // After a failed write the previous copy remains, and the next mount writes again.
    if (plans) dispatch(storeCarePlans(profileId, plans)).catch(() => {});
  }, [dispatch, profileId, plans]);

  return {
    currentData: plans ?? storedQuery.currentData ?? undefined,
    error,
    isFetching: isFetching || storedQuery.isLoading,
    refetch,
  };
}
