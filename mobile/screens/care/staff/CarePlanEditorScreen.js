import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PatientFallback } from './PatientFallback';
import { StartPlanForm } from './StartPlanForm';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header, HeaderButton } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { findScheduledFollowUp } from '../../../domain/carePlans';
import { usePatient } from '../../../store/usePatient';
import { EndPlanButton } from '../EndPlanButton';
import { PlanOverview } from '../PlanOverview';

function OwnPlan({ patient, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = patient.carePlan;
  const scheduledFollowUp = findScheduledFollowUp(plan);

  const openNotes = (followUp) => navigation.navigate('FollowUpNotes', { patient, followUp });
  const openSettings = () => navigation.navigate('CarePlanSettings', { patient });

  return (
    <Screen
      header={
        <Header
          title={t('care.title')}
          subtitle={patient.name}
          actions={
            <HeaderButton
              icon="create-outline"
              label={t('care.editor.change')}
              onPress={openSettings}
            />
          }
        />
      }
      footer={
        <Button
          label={scheduledFollowUp ? t('care.notes.complete.title') : t('care.notes.checkIn.title')}
          onPress={() => openNotes(scheduledFollowUp)}
        />
      }
    >
      <ScrollBody onRefresh={onRefresh}>
        <PlanOverview plan={plan} onEditNotes={openNotes}>
          {scheduledFollowUp && (
            <ListRow
              icon="chatbox-ellipses"
              title={t('care.notes.checkIn.title')}
              subtitle={t('care.editor.checkInHint')}
              onPress={() => openNotes()}
            />
          )}
        </PlanOverview>
        <EndPlanButton
          planId={plan.id}
          message={t('care.end.staffMessage')}
          onEnded={navigation.goBack}
        />
      </ScrollBody>
    </Screen>
  );
}

function ColleaguePlan({ patient }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('care.title')} subtitle={patient.name} />}>
      <ScrollBody>
        <EmptyState
          icon="people"
          title={t('care.editor.colleague.title')}
          message={t('care.editor.colleague.message')}
        />
      </ScrollBody>
    </Screen>
  );
}

export function CarePlanEditorScreen({ route }) {
  const { t } = useTranslation();
  const patientQuery = usePatient(route.params.patientId);
  const patient = patientQuery.currentData;

  if (!patient) return <PatientFallback title={t('care.title')} query={patientQuery} />;
  if (patient.hasColleaguePlan) return <ColleaguePlan patient={patient} />;
  if (!patient.carePlan) {
    return <StartPlanForm patient={patient} onStarted={patientQuery.refetch} />;
  }
  return <OwnPlan patient={patient} onRefresh={() => patientQuery.refetch().unwrap()} />;
}
