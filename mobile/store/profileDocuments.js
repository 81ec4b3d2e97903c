import { useEffect, useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { readDocument, updateDocument, useDocument } from './documents';
import { selectProfileById } from './sessionSlice';

// A profile's document is null by default, and leaves the phone with the profile.
function getDefinition(name, profileId) {
  return { name: `${name}:${profileId}`, defaultValue: null };
}

export function readProfileDocument(name, profileId) {
  return readDocument(getDefinition(name, profileId));
}

export function updateProfileDocument(name, profileId, computeValue) {
  // updateSession removes a lost profile's documents under this lock; a late write would remain.
  return (dispatch, getState, { sessionMutex }) =>
    sessionMutex.runExclusive(async () => {
      if (!selectProfileById(getState(), profileId)) return;
      await dispatch(updateDocument(getDefinition(name, profileId), computeValue));
    });
}

export function useProfileDocument(name, profileId) {
  const [query] = useDocument(useMemo(() => getDefinition(name, profileId), [name, profileId]));
  return query;
}

/** Copies the data of `query` to a profile's document, and falls back on that copy. */
export function useOfflineCopy(name, profileId, { currentData, error, isFetching, refetch }) {
  const dispatch = useDispatch();
  const storedQuery = useProfileDocument(name, profileId);

  useEffect(() => {
    if (!currentData) return;
    // After a failed write the previous copy remains, and the next mount writes again.
    dispatch(updateProfileDocument(name, profileId, () => currentData)).catch(() => {});
  }, [dispatch, name, profileId, currentData]);

  return {
    currentData: currentData ?? storedQuery.currentData ?? undefined,
    error,
    isFetching: isFetching || storedQuery.isLoading,
    refetch,
  };
}
