import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useCloseConsultationMutation } from '../../../api/consultationsApi';
import { Button } from '../../../components/Button';
import { useDialogs } from '../../../components/dialogs/DialogProvider';
import { Header, HeaderButton } from '../../../components/Header';
import { Row } from '../../../components/Layout';
import { useToast } from '../../../components/toast';
import { useDialer } from '../../../components/useDialer';
import { useNow } from '../../../components/useNow';
import { RADIUS, SPACING } from '../../../constants/theme';
import { computeAgeYears } from '../../../domain/profiles';
import { getLocalDay } from '../../../domain/time';
import { formatDay, joinDetails } from '../../../locales/formatters';
import { getProfileTextOptions } from '../../../locales/profileTextOptions';
import { useProfile } from '../../../store/profileHooks';
import { selectAppConfig } from '../../../store/sessionSlice';

function CloseConsultationButton({ consultation }) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const { showError } = useToast();
  const [closeConsultation, { isLoading }] = useCloseConsultationMutation();

  async function handlePress() {
    const isConfirmed = await confirmAction({
      title: t('consultations.close.title'),
      message: t('consultations.close.message'),
      confirmLabel: t('consultations.close.action'),
    });
    if (isConfirmed) await closeConsultation(consultation.id).unwrap().catch(showError);
  }

  if (consultation.status === 'closed') return null;
  return (
    <Button
      isCompact
      variant="tinted"
      label={t('consultations.close.button')}
      aria-label={t('consultations.close.action')}
      isLoading={isLoading}
      onPress={handlePress}
      style={styles.closeButton}
    />
  );
}

export function OwnerChatHeader({ consultation }) {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  const { helplinePhone } = useSelector(selectAppConfig);
  const profile = useProfile(consultation.patient.id);
  const { displayName, staffKind } = consultation.staffUser ?? {};
  return (
    <Header
      title={displayName || t('consultations.chat.careTeam')}
      subtitle={joinDetails([
        staffKind && t(`common.staffKinds.${staffKind}`),
        profile && t('consultations.chat.about', getProfileTextOptions(profile)),
      ])}
      actions={
        <>
          <HeaderButton
            icon="call"
            label={t('common.helpline')}
            onPress={() => dialNumber(helplinePhone)}
          />
          <CloseConsultationButton consultation={consultation} />
        </>
      }
    />
  );
}

export function StaffChatHeader({ consultation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = getLocalDay(useNow());
  const { patient, status } = consultation;
  const patientId = patient.id;
  return (
    <Header
      title={patient.name}
      subtitle={joinDetails([
        t('profiles.age', { count: computeAgeYears(patient.birthDate, today) }),
        t('care.patient.diagnosed', { date: formatDay(t, patient.diagnosisDate, 'full') }),
      ])}
      actions={<CloseConsultationButton consultation={consultation} />}
    >
      {status === 'assigned' && (
        <Row wrap>
          <Button
            isCompact
            variant="tinted"
            icon="stats-chart"
            label={t('consultations.chat.patient')}
            onPress={() => navigation.navigate('Patient', { patientId })}
            style={styles.link}
          />
          <Button
            isCompact
            variant="tinted"
            icon="calendar"
            label={t('consultations.chat.carePlan')}
            onPress={() => navigation.navigate('CarePlanEditor', { patientId })}
            style={styles.link}
          />
        </Row>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  closeButton: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.full },
  link: { flexGrow: 1 },
});
