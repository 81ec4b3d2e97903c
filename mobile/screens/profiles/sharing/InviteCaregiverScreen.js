import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InvitationCodeView } from './InvitationCodeView';
import { RolePicker } from './RolePicker';
import { useCreateInvitationMutation } from '../../../api/profilesApi';
import { Card } from '../../../components/Card';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeader } from '../../../components/SectionHeader';
import { getProfileTextOptions } from '../../../locales/profileTextOptions';
import { useProfile } from '../../../store/profileHooks';
import { createDisplayNameSchema, DisplayNameField } from '../../me/DisplayNameField';
import { useDisplayName } from '../../me/useDisplayName';

export function InviteCaregiverScreen({ route }) {
  const { t } = useTranslation();
  const { profileId } = route.params;
  const textOptions = getProfileTextOptions(useProfile(profileId));
  const { initialDisplayName, saveDisplayName } = useDisplayName();
  const [createInvitation, { data: createdInvitation }] = useCreateInvitationMutation();
  const [role, setRole] = useState('editor');
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { displayName: initialDisplayName },
    resolver: yupResolver(createDisplayNameSchema(t)),
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  const [createCode, submitState] = useSubmit(async ({ displayName }) => {
    await saveDisplayName(displayName);
    markSaved();
    await createInvitation({ profileId, role }).unwrap();
  });

  const header = (
    <Header
      title={t('profiles.invite.title')}
      subtitle={t('profiles.invite.subtitle', textOptions)}
    />
  );
  if (createdInvitation) return <InvitationCodeView header={header} {...createdInvitation} />;
  return (
    <Screen
      header={header}
      footer={
        <SubmitFooter
          label={t('profiles.invite.submit')}
          state={submitState}
          onPress={handleSubmit(createCode)}
        />
      }
    >
      <ScrollBody>
        <SectionHeader title={t('profiles.sharing.roleLabel')} />
        <RolePicker value={role} onChange={setRole} />
        {!initialDisplayName && (
          <Card>
            <DisplayNameField control={control} />
          </Card>
        )}
        <Notice icon="lock-closed" message={t('profiles.invite.notice', textOptions)} />
      </ScrollBody>
    </Screen>
  );
}
