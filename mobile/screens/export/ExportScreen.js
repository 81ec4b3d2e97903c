import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCarePlansWarning } from './documents/carePlans';
import { KindPicker } from './KindPicker';
import { PeriodCard } from './PeriodCard';
import { shareExport } from './shareExport';
import { usePeriodSelection } from './usePeriodSelection';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useSubmit } from '../../components/form/useSubmit';
import { Header } from '../../components/Header';
import { FirstDownloadNotice } from '../../components/log/FirstDownloadNotice';
import { useFirstDownload } from '../../components/log/useFirstDownload';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { MAX_DETAIL_DAY_COUNT } from '../../domain/reports/glucoseReport';
import { countPeriodDays } from '../../domain/reports/periodEntries';
import { getLocalDay } from '../../domain/time';
import { useServices } from '../../store/dependencies';
import { useLogRepository } from '../../store/logHooks';
import { useProfile } from '../../store/profileHooks';
import { useCarePlans } from '../../store/useCarePlans';

function isPeriodEmpty(kind, summary) {
  return (kind === 'glucoseReport' ? summary?.readingCount : summary?.entryCount) === 0;
}

function WarningNotice({ message }) {
  return message ? (
    <Notice role="alert" tone="warning" icon="alert-circle" message={message} />
  ) : null;
}

/** Says, before the file is made, why it cannot be or what it will lack. */
function PeriodNotice({ kind, selection: { isReversed, summaryQuery } }) {
  const { t } = useTranslation();
  const summary = summaryQuery.currentData;
  if (isReversed) return <WarningNotice message={t('reports.periods.reversed')} />;
  if (!summary) return null;
  if (isPeriodEmpty(kind, summary))
    return <WarningNotice message={t(`reports.kinds.${kind}.empty`)} />;
  if (kind !== 'glucoseReport' || countPeriodDays(summary.period) <= MAX_DETAIL_DAY_COUNT)
    return null;
  return <Notice message={t('reports.detailLimit', { dayCount: MAX_DETAIL_DAY_COUNT })} />;
}

export function ExportScreen({ route }) {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const { profileId } = route.params;
  const profile = useProfile(profileId);
  const repository = useLogRepository(profileId);
  const firstDownload = useFirstDownload(profileId);
  const carePlansQuery = useCarePlans(profileId);
  const [kind, setKind] = useState('glucoseReport');
  const selection = usePeriodSelection(profileId, kind);

  const summary = selection.summaryQuery.currentData;
  const isRecord = kind === 'medicalRecord';
  const isPeriodReady = Boolean(summary) && !selection.isReversed && !firstDownload.isRunning;
  const arePlansLoading = !carePlansQuery.currentData && carePlansQuery.isFetching;
  // A record of an empty period still has the profile and the care plan.
  const isContentReady = isRecord ? !arePlansLoading : !isPeriodEmpty(kind, summary);

  const [handleShare, shareState] = useSubmit(() => {
    const context = {
      t,
      profile,
      period: summary.period,
      today: getLocalDay(new Date()),
      isLogIncomplete: firstDownload.isInterrupted,
      carePlansQuery,
    };
    return shareExport(kind, { fileSharing, repository, context });
  });

  const footer = (
    <>
      {!firstDownload.isRunning && <PeriodNotice kind={kind} selection={selection} />}
      <SubmitFooter
        state={shareState}
        icon="share-outline"
        label={t(`reports.kinds.${kind}.action`)}
        disabled={!isPeriodReady || !isContentReady}
        onPress={handleShare}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('reports.title')} subtitle={profile.name} />} footer={footer}>
      <ScrollBody>
        <FirstDownloadNotice profileId={profileId} />
        <KindPicker value={kind} onChange={setKind} />
        {isRecord && !arePlansLoading && (
          <WarningNotice message={formatCarePlansWarning(t, carePlansQuery)} />
        )}
        <PeriodCard selection={selection} />
        <Notice icon="lock-closed" message={t('reports.privacy')} />
      </ScrollBody>
    </Screen>
  );
}
