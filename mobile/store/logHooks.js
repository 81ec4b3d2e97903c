import { useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useDataLayer } from './dependencies';
import { selectUserId } from './sessionSlice';

/** A count of pending entries stops here, so that a large import is not read just to count it. */
export const MAX_COUNTED_PENDING_ENTRIES = 100;

/**
 * Replaces the phone's storage as the source of useLogViewQuery. The value is a memoised object with
 * `listEntries(firstDay, lastDay)`, which resolves as LogRepository's does. A new object reloads.
 */
export const LogSourceContext = createContext(null);

/** @returns {import('../storage/logRepository').LogRepository} */
export function useLogRepository(profileId) {
  const userId = useSelector(selectUserId);
  return useDataLayer().logRepositories.getRepository(userId, profileId);
}

function useRepositoryQuery(repository, loadData, version) {
  const [result, setResult] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const storeResult = (outcome) => isCurrent && setResult({ repository, loadData, ...outcome });
    loadData(repository).then(
      (data) => storeResult({ data }),
      (error) => storeResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [repository, loadData, version, retryCount]);

  const refetch = useCallback(() => setRetryCount((count) => count + 1), []);
  // Another profile's or period's data is never returned, not even for one render.
  const isMatch = result?.repository === repository && result.loadData === loadData;
  return isMatch ? { currentData: result.data, error: result.error, refetch } : { refetch };
}

/**
 * Runs `loadData(repository)`, and again whenever the profile's entries change. `loadData` must be
 * memoised. Returns `{ currentData, error, refetch }`, as an RTK Query hook does.
 */
export function useLogQuery(profileId, loadData) {
  const version = useSelector((state) => state.sync.entryVersions[profileId]);
  return useRepositoryQuery(useLogRepository(profileId), loadData, version);
}

/**
 * useLogQuery for a view inside a screen. It reads from LogSourceContext if that is set, and defers
 * reloading until the screen is focused.
 */
export function useLogViewQuery(profileId, loadData) {
  const repository = useLogRepository(profileId);
  const logSource = useContext(LogSourceContext) ?? repository;
  const version = useSelector((state) => state.sync.entryVersions[profileId]);
  const isFocused = useIsFocused();
  const [focusedVersion, setFocusedVersion] = useState(version);
  if (isFocused && focusedVersion !== version) setFocusedVersion(version);
  return useRepositoryQuery(logSource, loadData, focusedVersion);
}

export function useLogEntries(profileId, firstDay, lastDay) {
  const loadEntries = useCallback((log) => log.listEntries(firstDay, lastDay), [firstDay, lastDay]);
  return useLogViewQuery(profileId, loadEntries);
}

async function loadSyncStatus(repository) {
  const [pendingEntries, failedEntries, { lastSyncedAt }] = await Promise.all([
    repository.listQueuedEntries('pending', MAX_COUNTED_PENDING_ENTRIES),
    repository.listQueuedEntries('failed'),
    repository.readSyncPosition(),
  ]);
  return { pendingCount: pendingEntries.length, failedEntries, lastSyncedAt };
}

/** Queries `{ pendingCount, failedEntries, lastSyncedAt }`. */
export function useSyncStatus(profileId) {
  const version = useSelector((state) => state.sync.statusVersions[profileId]);
  return useRepositoryQuery(useLogRepository(profileId), loadSyncStatus, version);
}
