import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddSectionCard } from './AddSectionCard';
import { convertToNewEntries } from './entryConversion';
import { hasInput } from './entryForm';
import { EntryFormScreen } from './EntryFormScreen';
import { formatEntryValues } from './entryLabels';
import { EntrySection } from './EntrySection';
import { useAddEntryForm } from './useAddEntryForm';
import { useDoseConfirmation } from './useDoseConfirmation';
import { useEntryIds } from './useEntryIds';
import { useSaveAndClose } from './useSaveAndClose';
import { useSuggestedMealTag } from './useSuggestedMealTag';
import { WhenCard } from './WhenCard';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { TileGroup } from '../../components/TileGroup';
import { useToast } from '../../components/toast';
import { ENTRY_TYPE_APPEARANCE } from '../../constants/entryAppearance';
import { useLogRepository } from '../../store/logHooks';
import { useProfile } from '../../store/profileHooks';

const ENTRY_TYPES = ['glucose', 'insulin', 'carbs', 'exercise', 'ketones', 'note'];

function AddEntryForm({ profileId, type = 'glucose', day, meal }) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const profile = useProfile(profileId);
  const repository = useLogRepository(profileId);
  const assignIds = useEntryIds();
  const confirmDose = useDoseConfirmation(profile);
  const { form, types, addType, selectType, removeType } = useAddEntryForm({
    unit: profile.unit,
    type,
    day,
    meal,
  });
  const { control } = form;
  const currentValues = useWatch({ control });
  const suggestedMealTag = useSuggestedMealTag(profileId, currentValues);
  const markSaved = useDiscardGuard(ENTRY_TYPES.some((name) => hasInput(currentValues, name)));
  const saveAndClose = useSaveAndClose(profileId, markSaved);

  function undoEntries(entries) {
    repository.deleteEntries(entries).then(() => showSuccess(t('entry.undone')), showError);
  }

  async function saveEntries(values) {
    const mealTag = values.mealTag || suggestedMealTag;
    const newEntries = convertToNewEntries({ ...values, mealTag }, types, new Date());
    const dose = newEntries.find((entry) => entry.type === 'insulin');
    if (!(await confirmDose(dose?.insulinUnits))) return;

    const { entries, abandonedEntries } = assignIds(newEntries);
    const hasAlert = await saveAndClose(entries, async () => {
      if (abandonedEntries.length > 0) await repository.deleteEntries(abandonedEntries);
      await repository.addEntries(entries);
    });
    if (hasAlert) return;
    const valuesText = formatEntryValues(t, entries, values.unit);
    showSuccess(valuesText ? t('entry.savedValues', { values: valuesText }) : t('common.saved'), {
      label: t('common.undo'),
      onPress: () => undoEntries(entries),
    });
  }

  return (
    <EntryFormScreen
      form={form}
      types={types}
      profile={profile}
      title={t('entry.title')}
      onSave={saveEntries}
    >
      <TileGroup
        isCompact
        label={t('entry.type')}
        value={types[0]}
        onChange={selectType}
        options={ENTRY_TYPES.map((entryType) => ({
          value: entryType,
          icon: ENTRY_TYPE_APPEARANCE[entryType].icon,
          label: t(`common.entryTypes.${entryType}`),
        }))}
      />
      {types.map((entryType) => (
        <EntrySection
          key={entryType}
          control={control}
          type={entryType}
          profile={profile}
          onRemove={types.length > 1 ? () => removeType(entryType) : undefined}
        />
      ))}
      <WhenCard control={control} suggestedMealTag={suggestedMealTag} />
      <AddSectionCard profileId={profileId} visibleTypes={types} onAdd={addType} />
    </EntryFormScreen>
  );
}

export function AddEntryScreen({ route }) {
  // The key keeps input typed for one profile from being saved to another.
  return <AddEntryForm key={route.params.profileId} {...route.params} />;
}
