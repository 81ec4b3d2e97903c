import { EntryEditor } from './EntryEditor';
import { convertToEntryChanges, convertToFormValues } from './entryForm';
import { useLogRepository } from '../../store/logHooks';
import { useProfile } from '../../store/profileHooks';

export function EditEntryScreen({ route }) {
  const { profileId, entry } = route.params;
  const profile = useProfile(profileId);
  const repository = useLogRepository(profileId);
  return (
    <EntryEditor
      profile={profile}
      defaultValues={convertToFormValues(entry, profile)}
      onSave={(values) =>
        repository.updateEntry(entry, convertToEntryChanges(values, entry, profile))
      }
    />
  );
}
