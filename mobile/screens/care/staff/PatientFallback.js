import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { ChartSkeleton } from '../../../components/Skeleton';

/** The screen for a usePatient `query` without data: loading, failed, or access has ended. */
export function PatientFallback({ title, query }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={title} />}>
      <ScrollBody>
        {query.hasAccessEnded ? (
          <EmptyState
            icon="lock-closed"
            title={t('care.patient.accessEnded.title')}
            message={t('care.patient.accessEnded.message')}
          />
        ) : (
          <QueryState query={query} skeleton={<ChartSkeleton />} />
        )}
      </ScrollBody>
    </Screen>
  );
}
