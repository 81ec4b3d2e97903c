import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { createRecheck } from '../../domain/reminders';
import { formatInstant } from '../../locales/formatters';
import { useServices } from '../../store/dependencies';
import { useNotificationPermission } from '../../store/notificationPermission';
import { useReminderSettings } from '../../store/reminderSettings';

/** Sets the reminder to test again after `entry`, and says so plainly if it cannot be set. */
export function RecheckButton({ profileId, kind, entry, isSaved }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { query, setRecheck } = useReminderSettings(profileId);
  const { status, requestPermission } = useNotificationPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const settings = query.currentData;
  const recheck = settings?.rechecks[kind];
  const isPermitted = status === 'granted';
  const isAutomatic = isPermitted && kind === 'lowRecheck' && settings?.isLowRecheckAutomatic;

  const startRecheck = useCallback(
    () => setRecheck(kind, createRecheck({ kind, entry, isSaved }, new Date())),
    [entry, isSaved, kind, setRecheck],
  );

  useEffect(() => {
    if (isAutomatic) startRecheck().catch(() => setHasFailed(true));
  }, [isAutomatic, startRecheck]);

  function requestRecheck() {
    requestPermission()
      .then((newStatus) => newStatus === 'granted' && startRecheck())
      .catch(() => setHasFailed(true));
  }

  if (hasFailed) {
    return <Notice role="alert" tone="warning" icon="alarm" message={t('alerts.recheck.failed')} />;
  }
  if (status === 'denied') {
    return (
      <Button
        isCompact
        variant="tinted"
        tone="warning"
        icon="notifications-off"
        label={t('alerts.recheck.denied')}
        onPress={() => linking.openAppSettings()}
      />
    );
  }
  if (isPermitted && recheck?.entryTime === entry.time) {
    const message = t('alerts.recheck.set', { time: formatInstant(t, recheck.time, 'time') });
    return <Notice role="status" tone="primary" icon="alarm" message={message} />;
  }
  return (
    <Button
      variant="tinted"
      icon="alarm"
      label={t(`alerts.recheck.${kind}`)}
      onPress={requestRecheck}
    />
  );
}
