import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createEntrySchema, getValueRules } from './entryForm';
import { ValueCard } from './ValueCard';
import { WhenCard } from './WhenCard';
import { Card } from '../../components/Card';
import { findDecimalError } from '../../components/form/decimalSchema';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { TextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TileGroup } from '../../components/TileGroup';
import { useToast } from '../../components/toast';
import { ENTRY_TYPE_APPEARANCE } from '../../constants/entryAppearance';
import { parseDecimal } from '../../domain/numbers';
import { useServices } from '../../store/dependencies';

const ENTRY_TYPES = ['glucose', 'insulin', 'carbs', 'exercise', 'note'];

function getSaveLabel(t, { type, value }, profile) {
  const rules = getValueRules(t, type, profile);
  if (!rules || findDecimalError(t, value, rules)) return t('common.save');
  return t('entry.saveValue', { value: parseDecimal(value), unit: rules.unit });
}

export function EntryEditor({ profile, defaultValues, isNew, onSave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { showSuccess } = useToast();
  const resolver = yupResolver(createEntrySchema(t, profile));
  const { control, formState, handleSubmit, reset, getValues } = useForm({
    defaultValues,
    resolver,
  });
  const [type, value] = useWatch({ control, name: ['type', 'value'] });
  const markSaved = useDiscardGuard(formState.isDirty);

  const [saveEntry, submitState] = useSubmit(async (values) => {
    await onSave(values);
    haptics.notifySuccess();
    showSuccess(t('common.saved'));
    markSaved();
    navigation.goBack();
  });

  // A number typed as glucose must never become an insulin amount.
  const changeType = (newType) =>
    reset({ ...getValues(), type: newType, value: '', insulinKind: '' });

  return (
    <Screen
      header={
        <Header
          leading="close"
          title={t(isNew ? 'entry.title' : 'entry.editTitle')}
          subtitle={t('entry.forProfile', { name: profile.name })}
        />
      }
      footer={
        <SubmitFooter
          label={getSaveLabel(t, { type, value }, profile)}
          state={submitState}
          onPress={handleSubmit(saveEntry)}
        />
      }
    >
      <ScrollBody>
        {isNew && (
          <TileGroup
            label={t('entry.type')}
            value={type}
            onChange={changeType}
            minTileWidth={60}
            options={ENTRY_TYPES.map((entryType) => ({
              value: entryType,
              icon: ENTRY_TYPE_APPEARANCE[entryType].icon,
              label: t(`common.entryTypes.${entryType}`),
            }))}
          />
        )}
        {type !== 'note' && (
          <ValueCard key={type} control={control} type={type} profile={profile} />
        )}
        <WhenCard control={control} />
        <Card>
          <TextField
            control={control}
            name="note"
            label={t(type === 'note' ? 'entry.note' : 'entry.optionalNote')}
            multiline
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
