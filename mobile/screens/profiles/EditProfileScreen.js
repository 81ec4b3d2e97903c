import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { GlucoseSettingsCard } from './GlucoseSettingsCard';
import { PersonalDetailsCard } from './PersonalDetailsCard';
import { computeProfileChanges, convertToFormValues, createProfileSchema } from './profileForm';
import { Card } from '../../components/Card';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { TextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useToast } from '../../components/toast';
import { useProfile } from '../../store/profileHooks';
import { updateProfile } from '../../store/profileThunks';

export function EditProfileScreen({ navigation, route }) {
  const { profileId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showSuccess } = useToast();
  const [initialProfile] = useState(useProfile(profileId));
  const form = useForm({
    defaultValues: convertToFormValues(initialProfile),
    resolver: yupResolver(createProfileSchema(t)),
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const [saveProfile, submitState] = useSubmit(async (values) => {
    await dispatch(updateProfile(profileId, computeProfileChanges(initialProfile, values)));
    markSaved();
    showSuccess(t('common.saved'));
    navigation.goBack();
  });

  return (
    <Screen
      header={<Header title={t('profiles.edit.title')} subtitle={initialProfile.name} />}
      footer={
        <SubmitFooter
          label={t('common.save')}
          state={submitState}
          onPress={form.handleSubmit(saveProfile)}
        />
      }
    >
      <ScrollBody>
        <GlucoseSettingsCard form={form} />
        <Card title={t('profiles.form.insulinTitle')}>
          <TextField
            control={form.control}
            name="insulinConfirmationUnits"
            label={t('profiles.form.insulinConfirmation')}
            hint={t('profiles.form.insulinConfirmationHint')}
            unit={t('common.units.insulin_other')}
            inputMode="decimal"
          />
        </Card>
        <PersonalDetailsCard control={form.control} />
      </ScrollBody>
    </Screen>
  );
}
