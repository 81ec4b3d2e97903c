import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientCard } from './PatientCard';
import { PatientFallback } from './PatientFallback';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { LOG_VIEWS, LogTabs } from '../../../components/log/LogTabs';
import { useDaySelection } from '../../../components/log/useDaySelection';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useNow } from '../../../components/useNow';
import { computeAgeYears } from '../../../domain/profiles';
import { getLocalDay } from '../../../domain/time';
import { formatDay, joinDetails } from '../../../locales/formatters';
import { LogSourceContext } from '../../../store/logHooks';
import { usePatient } from '../../../store/usePatient';

function PatientHeader({ patient, children }) {
  const { t } = useTranslation();
  const today = getLocalDay(useNow());
  const subtitle = joinDetails([
    t('profiles.age', { count: computeAgeYears(patient.birthDate, today) }),
    t('care.patient.diagnosed', { date: formatDay(t, patient.diagnosisDate, 'full') }),
  ]);
  return (
    <Header title={patient.name} subtitle={subtitle}>
      {children}
    </Header>
  );
}

function SharedLog({ patient, onRefresh }) {
  const daySelection = useDaySelection(patient.id);
  const [viewName, setViewName] = useState('analysis');
  const LogView = LOG_VIEWS[viewName];
  return (
    <Screen
      header={
        <PatientHeader patient={patient}>
          <LogTabs value={viewName} onChange={setViewName} />
        </PatientHeader>
      }
    >
      <LogView
        profile={patient}
        daySelection={daySelection}
        notice={<PatientCard patient={patient} />}
        onRefresh={onRefresh}
      />
    </Screen>
  );
}

function UnsharedLog({ patient, onRefresh }) {
  const { t } = useTranslation();
  return (
    <Screen header={<PatientHeader patient={patient} />}>
      <ScrollBody onRefresh={onRefresh}>
        <PatientCard patient={patient} />
        <EmptyState
          icon="eye-off"
          title={t('care.logNotShared.staffTitle')}
          message={t('care.logNotShared.staffHint')}
        />
      </ScrollBody>
    </Screen>
  );
}

export function PatientScreen({ route }) {
  const { t } = useTranslation();
  const patientQuery = usePatient(route.params.patientId);
  const patient = patientQuery.currentData;
  const refreshPatient = () => patientQuery.refetch().unwrap();

  if (!patient) return <PatientFallback title={t('care.patient.title')} query={patientQuery} />;
  if (!patient.isLogShared) return <UnsharedLog patient={patient} onRefresh={refreshPatient} />;
  return (
    <LogSourceContext value={patientQuery.logSource}>
      <SharedLog patient={patient} onRefresh={refreshPatient} />
    </LogSourceContext>
  );
}
