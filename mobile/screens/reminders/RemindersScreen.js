import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ProfileReminders } from './ProfileReminders';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PermissionDeniedState } from '../../components/PermissionDeniedState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useToast } from '../../components/toast';
import { canEditLog } from '../../domain/profiles';
import { useServices } from '../../store/dependencies';
import { useNotificationPermission } from '../../store/notificationPermission';
import { selectActiveProfile, selectProfiles } from '../../store/sessionSlice';

function PermissionPrompt() {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { status, requestPermission } = useNotificationPermission();
  if (status === 'denied') {
    return (
      <PermissionDeniedState
        icon="notifications-off"
        tone="warning"
        title={t('reminders.permission.deniedTitle')}
        message={t('reminders.permission.deniedMessage')}
      />
    );
  }
  if (status !== 'undetermined') return null;
  return (
    <Card
      tone="primary"
      title={t('reminders.permission.title')}
      subtitle={t('reminders.permission.message')}
    >
      <Button
        icon="notifications"
        label={t('reminders.permission.allow')}
        onPress={() => requestPermission().catch(showError)}
      />
    </Card>
  );
}

function ExactAlarmCard() {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { localNotifications } = useServices();
  if (!localNotifications.hasExactAlarmSetting()) return null;
  return (
    <ListCard>
      <ListRow
        icon="stopwatch"
        tone="neutral"
        title={t('reminders.exactAlarms.title')}
        subtitle={t('reminders.exactAlarms.message')}
        onPress={() => localNotifications.openExactAlarmSetting().catch(showError)}
      />
    </ListCard>
  );
}

export function RemindersScreen() {
  const { t } = useTranslation();
  const profiles = useSelector(selectProfiles).filter(canEditLog);
  const [selectedId, setSelectedId] = useState(useSelector(selectActiveProfile)?.id);
  const profile = profiles.find(({ id }) => id === selectedId) ?? profiles[0];
  const subtitle = profile && t('reminders.subtitle', { name: profile.name });

  return (
    <Screen header={<Header title={t('reminders.title')} subtitle={subtitle} />}>
      {profile ? (
        <ScrollBody>
          <PermissionPrompt />
          {profiles.length > 1 && (
            <ChipGroup
              isScrollable
              label={t('reminders.profile')}
              value={profile.id}
              onChange={setSelectedId}
              options={profiles.map(({ id, name }) => ({ value: id, label: name }))}
            />
          )}
          <ProfileReminders profileId={profile.id} />
          <ExactAlarmCard />
          <Notice message={t('reminders.notAnAlarm')} />
        </ScrollBody>
      ) : (
        <ScrollBody>
          <EmptyState
            icon="alarm"
            title={t('reminders.empty.title')}
            message={t('reminders.empty.message')}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
