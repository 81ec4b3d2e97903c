import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { GlucoseSettingsCard } from './GlucoseSettingsCard';
import { PersonalDetailsCard } from './PersonalDetailsCard';
import { convertToProfileFields, createProfileSchema, NEW_PROFILE_VALUES } from './profileForm';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { Header, HeaderButton } from '../../components/Header';
import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useSignOut } from '../../components/useSignOut';
import { useServices } from '../../store/dependencies';
import { createProfile } from '../../store/profileThunks';
import { RouteRow } from '../me/RouteRow';

export function ProfileSetupScreen({ navigation, route }) {
  const isFirstProfile = route.name === 'ProfileSetup';
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirmSignOut = useSignOut();
  const [id] = useState(useServices().createUuid);
  const form = useForm({
    defaultValues: NEW_PROFILE_VALUES,
    resolver: yupResolver(createProfileSchema(t)),
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const [saveProfile, submitState] = useSubmit(async (values) => {
    await dispatch(createProfile({ id, ...convertToProfileFields(values) }));
    markSaved();
    if (!isFirstProfile) navigation.goBack();
  });

  return (
    <Screen
      header={
        <Header
          title={t('profiles.setup.title')}
          subtitle={t('profiles.setup.subtitle')}
          leading={isFirstProfile ? 'none' : 'back'}
          actions={
            isFirstProfile && (
              <HeaderButton
                icon="log-out-outline"
                label={t('me.signOut.action')}
                onPress={confirmSignOut}
              />
            )
          }
        />
      }
      footer={
        <SubmitFooter
          label={t('profiles.setup.submit')}
          state={submitState}
          onPress={form.handleSubmit(saveProfile)}
        />
      }
    >
      <ScrollBody>
        <ListCard tone="primary">
          <ListRow
            leading={<IconBadge icon="key" isFilled />}
            title={t('profiles.join.action')}
            subtitle={t('profiles.join.actionHint')}
            onPress={() => navigation.navigate(isFirstProfile ? 'JoinFirstProfile' : 'JoinProfile')}
          />
        </ListCard>
        {isFirstProfile && (
          <ListCard>
            <RouteRow name="StaffApplication" textKey="staffApplication" icon="shield-checkmark" />
          </ListCard>
        )}
        <PersonalDetailsCard control={form.control} />
        <GlucoseSettingsCard form={form} />
        {isFirstProfile && (
          <ListSection title={t('me.sections.account')}>
            <RouteRow name="DeleteAccount" textKey="deleteAccount" icon="trash" tone="danger" />
          </ListSection>
        )}
      </ScrollBody>
    </Screen>
  );
}
