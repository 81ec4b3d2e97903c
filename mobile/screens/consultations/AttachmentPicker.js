import { useCallback } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReadingsSummary } from './ReadingsSummary';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { SkeletonBlock } from '../../components/Skeleton';
import { ATTACHED_DAY_COUNTS } from '../../domain/consultations';
import { isReading } from '../../domain/entries';
import { addDays, DAY_MS, getLocalDay } from '../../domain/time';
import { useLogQuery } from '../../store/logHooks';

async function listRecentReadings(log, dayCount) {
  const now = new Date();
  const startTime = new Date(now - dayCount * DAY_MS).toISOString();
  const today = getLocalDay(now);
  // An entry from another time zone can be stored under an adjacent day.
  const entries = await log.listEntries(addDays(today, -dayCount - 1), addDays(today, 1));
  return entries.filter((entry) => isReading(entry) && entry.time >= startTime);
}

function AttachmentPreview({ profile, dayCount }) {
  const { t } = useTranslation();
  const loadReadings = useCallback((log) => listRecentReadings(log, dayCount), [dayCount]);
  const query = useLogQuery(profile.id, loadReadings);
  return (
    <QueryState query={query} skeleton={<SkeletonBlock height={160} />}>
      {(readings) =>
        readings.length > 0 ? (
          <ReadingsSummary readings={readings} profile={profile} />
        ) : (
          <Notice message={t('consultations.form.noReadings')} />
        )
      }
    </QueryState>
  );
}

export function AttachmentPicker({ control, profile }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'attachedDayCount' });
  const title = t('consultations.form.attachment');
  const options = [...ATTACHED_DAY_COUNTS, 0].map((count) => ({
    value: count,
    label: t('consultations.form.period', { count }),
  }));
  return (
    <Card title={title}>
      <ChipGroup label={title} options={options} value={field.value} onChange={field.onChange} />
      {field.value > 0 && <AttachmentPreview profile={profile} dayCount={field.value} />}
    </Card>
  );
}
