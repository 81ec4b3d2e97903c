import { useCallback } from 'react';

import { useDocument } from './documents';
import { DEFAULT_REMINDER_SETTINGS } from '../domain/reminders';

/** Maps a profile id to its reminder settings. */
export const REMINDERS_DOCUMENT = { name: 'reminders', defaultValue: {}, keepAfterSignOut: true };

export function getReminderSettings(settingsByProfileId, profileId) {
  return { ...DEFAULT_REMINDER_SETTINGS, ...settingsByProfileId[profileId] };
}

/**
 * Returns the `query` of a profile's reminder settings, `updateSettings(computeChanges)`, and
 * `setRecheck(kind, recheck)`, where null cancels the recheck.
 */
export function useReminderSettings(profileId) {
  const [documentQuery, updateDocument] = useDocument(REMINDERS_DOCUMENT);

  const updateSettings = useCallback(
    (computeChanges) =>
      updateDocument((settingsByProfileId) => {
        const settings = getReminderSettings(settingsByProfileId, profileId);
        return {
          ...settingsByProfileId,
          [profileId]: { ...settings, ...computeChanges(settings) },
        };
      }),
    [profileId, updateDocument],
  );
  const setRecheck = useCallback(
    (kind, recheck) =>
      updateSettings(({ rechecks }) => ({ rechecks: { ...rechecks, [kind]: recheck } })),
    [updateSettings],
  );

  const currentData =
    documentQuery.currentData && getReminderSettings(documentQuery.currentData, profileId);
  return { query: { ...documentQuery, currentData }, updateSettings, setRecheck };
}
