import { useState } from 'react';

import { EntryEditor } from './EntryEditor';
import { convertToNewEntry, createNewEntryValues } from './entryForm';
import { useServices } from '../../store/dependencies';
import { useLogRepository } from '../../store/logHooks';
import { useProfile } from '../../store/profileHooks';

export function AddEntryScreen({ route }) {
  const { profileId, type = 'glucose' } = route.params;
  const profile = useProfile(profileId);
  const repository = useLogRepository(profileId);
  // One id for the life of the form, so that saving again after a failure adds no duplicate.
  const [id] = useState(useServices().createUuid);
  return (
    <EntryEditor
      isNew
      profile={profile}
      defaultValues={createNewEntryValues(type)}
      onSave={(values) => repository.addEntries([{ id, ...convertToNewEntry(values, profile) }])}
    />
  );
}
