import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListBody } from '../../components/ListBody';
import { ListCardCell } from '../../components/ListCardCell';
import { EntryRow } from '../../components/log/EntryRow';
import { SyncNotice } from '../../components/log/SyncNotice';
import { useSyncSummary } from '../../components/log/useSyncSummary';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useNow } from '../../components/useNow';
import { SPACING } from '../../constants/theme';
import { addDays, getLocalDay } from '../../domain/time';
import { formatDay, joinDetails } from '../../locales/formatters';
import { useLogEntries } from '../../store/logHooks';
import { selectActiveProfile } from '../../store/sessionSlice';
import { syncAccount } from '../../store/syncThunks';

function DayPager({ day, today, onChange }) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        label={t('log.previousDay')}
        onPress={() => onChange(addDays(day, -1))}
      />
      <Text variant="section" role="heading">
        {day === today ? t('common.today') : formatDay(t, day)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('log.nextDay')}
        disabled={day >= today}
        onPress={() => onChange(addDays(day, 1))}
      />
    </Row>
  );
}

export function LogScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const profile = useSelector(selectActiveProfile);
  const profileId = profile.id;
  const today = getLocalDay(useNow());
  const [selectedDay, setSelectedDay] = useState(null);
  const day = selectedDay ?? today;
  const entriesQuery = useLogEntries(profileId, day, day);
  const entries = [...(entriesQuery.currentData ?? [])].reverse();
  const subtitle = joinDetails([profile.name, useSyncSummary(profileId)]);

  const addEntry = () => navigation.navigate('AddEntry', { profileId });
  const editEntry = (entry) => navigation.navigate('EditEntry', { profileId, entry });

  return (
    <Screen
      header={<Header leading="none" title={t('log.title')} subtitle={subtitle} />}
      floatingButton={<FloatingButton label={t('entry.title')} onPress={addEntry} />}
    >
      <ListBody
        data={entries}
        onRefresh={() => dispatch(syncAccount())}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <ListCardCell index={index} rowCount={entries.length}>
            <EntryRow entry={item} profile={profile} onPress={() => editEntry(item)} />
          </ListCardCell>
        )}
        ListHeaderComponent={
          <Column gap="sm" style={styles.listHeader}>
            <SyncNotice profileId={profileId} />
            <DayPager day={day} today={today} onChange={setSelectedDay} />
          </Column>
        }
        ListEmptyComponent={
          <QueryState query={entriesQuery}>
            {() => (
              <EmptyState
                icon="calendar"
                title={t('log.emptyDay.title')}
                message={t('log.emptyDay.message')}
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  listHeader: { marginBottom: SPACING.sm },
});
