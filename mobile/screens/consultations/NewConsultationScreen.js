import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { AttachmentPicker } from './AttachmentPicker';
import { OwnerOnlyState } from './OwnerOnlyState';
import { useOpenConsultation } from './useOpenConsultation';
import { Card } from '../../components/Card';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { TextField } from '../../components/form/TextField';
import { createRequiredTextSchema } from '../../components/form/textSchema';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { Header } from '../../components/Header';
import { Column } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH } from '../../domain/consultations';
import { isOwnProfile } from '../../domain/profiles';
import { getProfileTextOptions } from '../../locales/profileTextOptions';
import { useServices } from '../../store/dependencies';
import { useProfile } from '../../store/profileHooks';
import { CallButtons } from '../alerts/CallButtons';

const DEFAULT_VALUES = { subject: '', text: '', attachedDayCount: 3 };

function createQuestionSchema(t) {
  return object({
    subject: createRequiredTextSchema(t, MAX_SUBJECT_LENGTH),
    text: createRequiredTextSchema(t, MAX_MESSAGE_LENGTH),
  });
}

function UrgentHelpCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('consultations.urgent.title')}>
      <Column gap="xs">
        {['emergency', 'helpline'].map((name) => (
          <Text key={name} variant="caption" color="textMuted">
            <Text variant="label">{t(`consultations.urgent.${name}Label`)}</Text>
            {t(`consultations.urgent.${name}`)}
          </Text>
        ))}
      </Column>
      <CallButtons offersHelpline />
    </Card>
  );
}

function QuestionFields({ control, profile }) {
  const { t } = useTranslation();
  const { field: sharingField } = useController({ control, name: 'shareLogWithCareTeam' });
  return (
    <>
      <UrgentHelpCard />
      <Card>
        <TextField
          control={control}
          name="subject"
          label={t('consultations.form.subject')}
          placeholder={t('consultations.form.subjectPlaceholder')}
          hint={t('consultations.form.subjectHint')}
        />
        <TextField
          control={control}
          name="text"
          label={t('consultations.form.text')}
          placeholder={t('consultations.form.textPlaceholder')}
          hint={t('consultations.form.textHint')}
          multiline
        />
      </Card>
      <AttachmentPicker control={control} profile={profile} />
      <ListCard>
        <SwitchRow
          icon="book"
          title={t('consultations.form.shareLog')}
          subtitle={t('consultations.form.shareLogHint')}
          value={sharingField.value}
          onValueChange={sharingField.onChange}
        />
      </ListCard>
      <Notice message={t('common.referenceOnly')} />
    </>
  );
}

export function NewConsultationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const profile = useProfile(route.params.profileId);
  const openConsultation = useOpenConsultation(profile.id);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { ...DEFAULT_VALUES, shareLogWithCareTeam: profile.shareLogWithCareTeam },
    resolver: yupResolver(createQuestionSchema(t)),
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const canAsk = isOwnProfile(profile);

  const [submitQuestion, submitState] = useSubmit(async (values) => {
    const consultation = await openConsultation(values);
    markSaved();
    haptics.notifySuccess();
    navigation.replace('Consultation', { consultationId: consultation.id });
  });

  return (
    <Screen
      header={
        <Header
          title={t('consultations.form.title')}
          subtitle={t('consultations.form.subtitle', getProfileTextOptions(profile))}
        />
      }
      footer={
        canAsk && (
          <SubmitFooter
            label={t('consultations.form.submit')}
            state={submitState}
            onPress={handleSubmit(submitQuestion)}
          />
        )
      }
    >
      <ScrollBody>
        {canAsk ? <QuestionFields control={control} profile={profile} /> : <OwnerOnlyState />}
      </ScrollBody>
    </Screen>
  );
}
