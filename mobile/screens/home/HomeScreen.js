import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { HomeHeader } from './HomeHeader';
import { LatestReadingCard } from './LatestReadingCard';
import { QuickActions } from './QuickActions';
import { TimeInRangeCard } from './TimeInRangeCard';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { SyncNotice } from '../../components/log/SyncNotice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ChartSkeleton } from '../../components/Skeleton';
import { useNow } from '../../components/useNow';
import { isReading } from '../../domain/entries';
import { computeGlucoseStatistics } from '../../domain/glucose/statistics';
import { getLocalDay } from '../../domain/time';
import { useLogQuery } from '../../store/logHooks';
import { selectActiveProfile } from '../../store/sessionSlice';
import { syncAccount } from '../../store/syncThunks';

async function loadHomeData(repository, profile, today) {
  const todayReadings = (await repository.listEntries(today, today)).filter(isReading);
  return {
    latestReading: await repository.findLatestEntry(isReading),
    todayStatistics: computeGlucoseStatistics(todayReadings, profile),
  };
}

function FirstReadingCard({ onAddReading }) {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState icon="water" title={t('home.empty.title')} message={t('home.empty.message')}>
        <Button icon="add" label={t('home.empty.action')} onPress={onAddReading} />
      </EmptyState>
    </Card>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const profile = useSelector(selectActiveProfile);
  const now = useNow();
  const today = getLocalDay(now);
  const loadData = useCallback((log) => loadHomeData(log, profile, today), [profile, today]);
  const homeQuery = useLogQuery(profile.id, loadData);

  const addEntry = (type) => navigation.navigate('AddEntry', { profileId: profile.id, type });
  const addReading = () => addEntry('glucose');

  return (
    <Screen
      header={<HomeHeader profile={profile} now={now} />}
      floatingButton={<FloatingButton label={t('entry.title')} onPress={addReading} />}
    >
      <ScrollBody onRefresh={() => dispatch(syncAccount())}>
        <SyncNotice profileId={profile.id} />
        <QueryState query={homeQuery} skeleton={<ChartSkeleton />}>
          {({ latestReading, todayStatistics }) => (
            <>
              {latestReading ? (
                <LatestReadingCard reading={latestReading} profile={profile} now={now} />
              ) : (
                <FirstReadingCard onAddReading={addReading} />
              )}
              <QuickActions onAddEntry={addEntry} />
              <TimeInRangeCard statistics={todayStatistics} />
            </>
          )}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
}
