import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { FirstReadingCard } from './FirstReadingCard';
import { HomeHeader } from './HomeHeader';
import { KeyFigureCards } from './KeyFigureCards';
import { LastInsulinRow } from './LastInsulinRow';
import { LatestReadingCard } from './LatestReadingCard';
import { NextFollowUpRow } from './NextFollowUpRow';
import { QuickActions } from './QuickActions';
import { ServiceCards } from './ServiceCards';
import { SyncStateLine } from './SyncStateLine';
import { useHomeSummary } from './useHomeSummary';
import { FloatingButton } from '../../components/FloatingButton';
import { ListCard } from '../../components/ListCard';
import { SyncNotice } from '../../components/log/SyncNotice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ChartSkeleton } from '../../components/Skeleton';
import { useNow } from '../../components/useNow';
import { canEditLog } from '../../domain/profiles';
import { selectActiveProfile } from '../../store/sessionSlice';
import { syncAccount } from '../../store/syncThunks';
import { useCarePlans } from '../../store/useCarePlans';

function ProfileHome({ profile }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const now = useNow();
  const summaryQuery = useHomeSummary(profile);
  const summary = summaryQuery.currentData;
  const { currentData: plans, refetch: refetchPlans } = useCarePlans(profile.id);

  function refreshHome() {
    return Promise.all([dispatch(syncAccount()), refetchPlans()]);
  }

  const addReading = canEditLog(profile)
    ? () => navigation.navigate('AddEntry', { profileId: profile.id, type: 'glucose' })
    : undefined;

  return (
    <Screen
      header={<HomeHeader profile={profile} now={now} />}
      floatingButton={
        addReading && <FloatingButton label={t('entry.title')} onPress={addReading} />
      }
    >
      <ScrollBody onRefresh={refreshHome}>
        <SyncNotice profileId={profile.id} />
        <QueryState query={summaryQuery} skeleton={<ChartSkeleton />}>
          {({ latestReading, recentEntries }) =>
            latestReading ? (
              <LatestReadingCard
                reading={latestReading}
                recentEntries={recentEntries}
                profile={profile}
                now={now}
              />
            ) : (
              <FirstReadingCard onAddReading={addReading} />
            )
          }
        </QueryState>
        <QuickActions profile={profile} />
        {summary?.latestReading && (
          <KeyFigureCards todayStatistics={summary.todayStatistics} hba1c={summary.hba1c} />
        )}
        {(summary?.lastInsulin || plans) && (
          <ListCard>
            {summary?.lastInsulin && (
              <LastInsulinRow dose={summary.lastInsulin} profile={profile} now={now} />
            )}
            {plans && <NextFollowUpRow plans={plans} profileId={profile.id} now={now} />}
          </ListCard>
        )}
        <ServiceCards />
        <SyncStateLine profileId={profile.id} />
      </ScrollBody>
    </Screen>
  );
}

export function HomeScreen() {
  const profile = useSelector(selectActiveProfile);
  // The navigator removes this screen one render after the last profile is gone.
  return profile ? <ProfileHome key={profile.id} profile={profile} /> : null;
}
