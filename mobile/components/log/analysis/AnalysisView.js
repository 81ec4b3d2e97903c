import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BandsCard } from './BandsCard';
import { DailyCarbsCard, DailyInsulinCard } from './DailyTotalsCards';
import { Hba1cCard } from './Hba1cCard';
import { MealContextCard } from './MealContextCard';
import { OverlayCard } from './OverlayCard';
import { PatternCards } from './PatternCards';
import { StatisticsCard } from './StatisticsCard';
import { ANALYSIS_DAY_COUNTS, loadAnalysis } from '../../../domain/glucose/analysis';
import { useLogViewQuery } from '../../../store/logHooks';
import { Button } from '../../Button';
import { ChipGroup } from '../../ChipGroup';
import { EmptyState } from '../../EmptyState';
import { Notice } from '../../Notice';
import { QueryState } from '../../QueryState';
import { ScrollBody } from '../../ScrollBody';
import { ChartSkeleton } from '../../Skeleton';

const DEFAULT_DAY_COUNT = 14;

function EmptyPeriod({ onAddEntry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="stats-chart"
      title={t('analysis.empty.title')}
      message={t('analysis.empty.message')}
    >
      {onAddEntry && (
        <Button variant="tinted" icon="add" label={t('home.empty.action')} onPress={onAddEntry} />
      )}
    </EmptyState>
  );
}

// Memoised because the screen renders on every clock tick, and the curves are slow to lay out.
const GlucoseCards = memo(function GlucoseCards({ analysis, profile, dayCount }) {
  return (
    <>
      <StatisticsCard analysis={analysis} profile={profile} dayCount={dayCount} />
      <OverlayCard overlay={analysis.overlay} profile={profile} />
      <PatternCards patterns={analysis.patterns} profile={profile} />
      <Hba1cCard hba1c={analysis.hba1c} dayCount={dayCount} />
      <BandsCard bandPercents={analysis.bandPercents} unit={profile.unit} />
      <MealContextCard mealContexts={analysis.mealContexts} profile={profile} />
    </>
  );
});

export function AnalysisView({
  profile,
  daySelection: { lastDay },
  notice,
  onRefresh,
  onAddEntry,
}) {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const { targetLow, targetHigh } = profile;
  const loadData = useCallback(
    (logSource) =>
      loadAnalysis(logSource, { lastDay, dayCount, targetRange: { targetLow, targetHigh } }),
    [lastDay, dayCount, targetLow, targetHigh],
  );
  const analysisQuery = useLogViewQuery(profile.id, loadData);
  const periodOptions = ANALYSIS_DAY_COUNTS.map((count) => ({
    value: count,
    label: t('analysis.dayCount', { count }),
  }));
  return (
    <ScrollBody onRefresh={onRefresh}>
      {notice}
      <ChipGroup
        isScrollable
        label={t('analysis.period')}
        options={periodOptions}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryState query={analysisQuery} skeleton={<ChartSkeleton />}>
        {(analysis) => (
          <>
            {analysis.statistics.readingCount > 0 ? (
              <GlucoseCards analysis={analysis} profile={profile} dayCount={dayCount} />
            ) : (
              <EmptyPeriod onAddEntry={onAddEntry} />
            )}
            <DailyCarbsCard dailyTotals={analysis.dailyTotals} />
            <DailyInsulinCard dailyTotals={analysis.dailyTotals} />
            <Notice message={t('common.referenceOnly')} />
          </>
        )}
      </QueryState>
    </ScrollBody>
  );
}
