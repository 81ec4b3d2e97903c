import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { string } from 'yup';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { TextField } from '../../../components/form/TextField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useToast } from '../../../components/toast';
import { MAX_INVITATION_CODE_LENGTH } from '../../../domain/limits';
import { extractInvitationCode } from '../../../domain/profiles';
import { joinProfile } from '../../../store/profileThunks';
import { createDisplayNameSchema, DisplayNameField } from '../../me/DisplayNameField';
import { useDisplayName } from '../../me/useDisplayName';

function createJoinSchema(t) {
  const message = t('profiles.join.codeRequired');
  return createDisplayNameSchema(t).shape({
    code: string()
      .transform(extractInvitationCode)
      .required(message)
      .max(MAX_INVITATION_CODE_LENGTH, message),
  });
}

export function JoinProfileScreen({ navigation, route }) {
  const isFirstProfile = route.name === 'JoinFirstProfile';
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showSuccess } = useToast();
  const { initialDisplayName, saveDisplayName } = useDisplayName();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { code: '', displayName: initialDisplayName },
    resolver: yupResolver(createJoinSchema(t)),
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  const [submitCode, submitState] = useSubmit(async ({ code, displayName }) => {
    await saveDisplayName(displayName);
    const { name } = await dispatch(joinProfile(code));
    markSaved();
    showSuccess(t('profiles.join.done', { name }));
    // With the first profile, RootNavigator replaces this screen with the tabs.
    if (!isFirstProfile) navigation.popTo('Tabs', { screen: 'Home' });
  });

  return (
    <Screen
      header={<Header title={t('profiles.join.title')} />}
      footer={
        <SubmitFooter
          label={t('profiles.join.submit')}
          state={submitState}
          onPress={handleSubmit(submitCode)}
        />
      }
    >
      <ScrollBody>
        <Card>
          <TextField
            control={control}
            name="code"
            label={t('profiles.join.code')}
            hint={t('profiles.join.codeHint')}
            variant="header"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          {!initialDisplayName && <DisplayNameField control={control} />}
        </Card>
        <EmptyState
          icon="people"
          title={t('profiles.join.heading')}
          message={t('profiles.join.message')}
        />
      </ScrollBody>
    </Screen>
  );
}
