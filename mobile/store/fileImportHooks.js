import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useDataLayer } from './dependencies';
import { useLogQuery, useLogRepository } from './logHooks';
import { selectUserId } from './sessionSlice';
import { removeImport, saveImport } from '../storage/fileImports';
import { ImportHistory } from '../storage/importHistory';

function useImportHistory(profileId) {
  const userId = useSelector(selectUserId);
  const { storage } = useDataLayer();
  return useMemo(
    () => new ImportHistory({ storage, userId, profileId }),
    [storage, userId, profileId],
  );
}

/** Queries the summaries of this phone's imports, newest first. */
export function useImportList(profileId) {
  const history = useImportHistory(profileId);
  const loadImports = useCallback(() => history.listImports(), [history]);
  return useLogQuery(profileId, loadImports);
}

export function useImportActions(profileId) {
  const stores = { log: useLogRepository(profileId), history: useImportHistory(profileId) };
  return {
    saveImport: (details, selection, onProgress) =>
      saveImport(stores, details, selection, onProgress),
    removeImport: (importId, onProgress) => removeImport(stores, importId, onProgress),
  };
}
