import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { FloatingButton } from '../../components/FloatingButton';
import { Header, HeaderButton } from '../../components/Header';
import { LOG_VIEWS, LogTabs } from '../../components/log/LogTabs';
import { SyncNotice } from '../../components/log/SyncNotice';
import { useDaySelection } from '../../components/log/useDaySelection';
import { useSyncSummary } from '../../components/log/useSyncSummary';
import { Screen } from '../../components/Screen';
import { canEditLog } from '../../domain/profiles';
import { getLocalDay } from '../../domain/time';
import { joinDetails } from '../../locales/formatters';
import { selectActiveProfile } from '../../store/sessionSlice';
import { syncAccount } from '../../store/syncThunks';

function LogHeader({ profile, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = joinDetails([profile.name, useSyncSummary(profile.id)]);
  const exportButton = (
    <HeaderButton
      icon="share-outline"
      label={t('reports.title')}
      onPress={() => navigation.navigate('Export', { profileId: profile.id })}
    />
  );
  return (
    <Header leading="none" title={t('log.title')} subtitle={subtitle} actions={exportButton}>
      {children}
    </Header>
  );
}

function ProfileLog({ profile }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const profileId = profile.id;
  const daySelection = useDaySelection(profileId);
  const [viewName, setViewName] = useState('day');
  const LogView = LOG_VIEWS[viewName];
  const canEdit = canEditLog(profile);
  const isDayVisible = viewName !== 'analysis';

  function addEntry() {
    const { day, today } = daySelection;
    // The form works on this phone's clock, where a patient's past day can still be the future.
    const isBackdated = isDayVisible && day < today && day < getLocalDay(new Date());
    navigation.navigate('AddEntry', { profileId, day: isBackdated ? day : undefined });
  }

  function editEntry(entry) {
    navigation.navigate('EditEntry', { profileId, entry });
  }

  return (
    <Screen
      header={
        <LogHeader profile={profile}>
          <LogTabs value={viewName} onChange={setViewName} />
        </LogHeader>
      }
      floatingButton={
        canEdit && isDayVisible && <FloatingButton label={t('entry.title')} onPress={addEntry} />
      }
    >
      <LogView
        profile={profile}
        daySelection={daySelection}
        notice={<SyncNotice profileId={profileId} />}
        onRefresh={() => dispatch(syncAccount())}
        onAddEntry={canEdit ? addEntry : undefined}
        onEditEntry={canEdit ? editEntry : undefined}
      />
    </Screen>
  );
}

export function LogScreen() {
  const profile = useSelector(selectActiveProfile);
  // The navigator removes this screen one render after the last profile is gone.
  return profile ? <ProfileLog key={profile.id} profile={profile} /> : null;
}
