import { useTranslation } from 'react-i18next';

import { useGetGlucoseAttachmentQuery } from '../../../api/consultationsApi';
import { Card } from '../../../components/Card';
import { QueryState } from '../../../components/QueryState';
import { ChartSkeleton } from '../../../components/Skeleton';
import { formatInstant, joinDetails } from '../../../locales/formatters';
import { ReadingsSummary } from '../ReadingsSummary';

// An attachment never changes.
const QUERY_OPTIONS = { refetchOnFocus: false, refetchOnMountOrArgChange: false };

export function AttachmentCard({ consultation: { id, openedAt, patient } }) {
  const { t } = useTranslation();
  const query = useGetGlucoseAttachmentQuery(id, QUERY_OPTIONS);
  const time = formatInstant(t, openedAt);
  return (
    <QueryState query={query} skeleton={<ChartSkeleton />}>
      {({ dayCount, readings }) =>
        readings.length > 0 && (
          <Card
            title={t('consultations.attachment.title')}
            subtitle={joinDetails([
              t('consultations.attachment.period', { count: dayCount, time }),
              t('log.readingCount', { count: readings.length }),
            ])}
          >
            <ReadingsSummary readings={readings} profile={patient} />
          </Card>
        )
      }
    </QueryState>
  );
}
