import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { convertToEntryChanges, convertToFormValues } from './entryConversion';
import { createEntrySchema } from './entryForm';
import { EntryFormScreen } from './EntryFormScreen';
import { EntrySection } from './EntrySection';
import { useDoseConfirmation } from './useDoseConfirmation';
import { useSaveAndClose } from './useSaveAndClose';
import { WhenCard } from './WhenCard';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { HeaderButton } from '../../components/Header';
import { ErrorNotice } from '../../components/Notice';
import { useToast } from '../../components/toast';
import { isSensorReading } from '../../domain/entries';
import { useLogRepository } from '../../store/logHooks';
import { useProfile } from '../../store/profileHooks';

// Adding a note to a low does not open its alert again.
const ALERTING_FIELDS = ['glucoseMmol', 'ketonesMmol', 'time'];

export function EditEntryScreen({ navigation, route }) {
  const { profileId, entry } = route.params;
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const profile = useProfile(profileId);
  const repository = useLogRepository(profileId);
  const confirmDose = useDoseConfirmation(profile);
  const types = [entry.type];
  const form = useForm({
    defaultValues: convertToFormValues(entry, profile.unit),
    resolver: yupResolver(createEntrySchema(t, types)),
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const saveAndClose = useSaveAndClose(profileId, markSaved);

  async function saveChanges(values) {
    const changes = convertToEntryChanges(values, entry, new Date());
    if (!(await confirmDose(changes.insulinUnits))) return;

    const canAlert = ALERTING_FIELDS.some((name) => name in changes);
    const hasAlert = await saveAndClose(canAlert ? [{ ...entry, ...changes }] : [], async () => {
      if (Object.keys(changes).length > 0) await repository.updateEntry(entry, changes);
    });
    if (!hasAlert) showSuccess(t('common.saved'));
  }

  const [deleteEntry, deleteState] = useSubmit(async () => {
    await repository.deleteEntries([entry]);
    markSaved();
    navigation.goBack();
    showSuccess(t('entry.deleted'), {
      label: t('common.undo'),
      onPress: () => repository.restoreEntries([entry]).catch(showError),
    });
  });

  return (
    <EntryFormScreen
      form={form}
      types={types}
      profile={profile}
      title={t('entry.editTitle')}
      headerActions={
        <HeaderButton icon="trash-outline" label={t('common.delete')} onPress={deleteEntry} />
      }
      onSave={saveChanges}
    >
      <ErrorNotice error={deleteState.error} />
      <EntrySection
        control={form.control}
        type={entry.type}
        profile={profile}
        editedEntry={entry}
      />
      <WhenCard control={form.control} isTimeFixed={isSensorReading(entry)} />
    </EntryFormScreen>
  );
}
