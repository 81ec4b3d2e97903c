import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useNow } from '../../components/useNow';
import { getReminderDayRange, listReminders } from '../../domain/reminders';
import { formatInstant } from '../../locales/formatters';
import { useLogEntries } from '../../store/logHooks';
import { selectUserId } from '../../store/sessionSlice';

/** Lists the one-time reminders that are still to come. */
export function UpcomingSection({ profileId, settings, onCancelRecheck }) {
  const { t } = useTranslation();
  const now = useNow();
  const userId = useSelector(selectUserId);
  const entries = useLogEntries(profileId, ...getReminderDayRange(now)).currentData ?? [];
  const reminders = listReminders({ settings, entries, userId })
    .filter(({ time }) => time && Date.parse(time) > now)
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time));

  if (reminders.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('reminders.upcoming')} />
      <ListCard tone="primary">
        {reminders.map(({ kind, time }) => {
          const timeText = formatInstant(t, time, 'time');
          return (
            <ListRow
              key={kind}
              leading={<IconBadge isFilled icon="notifications" />}
              title={timeText}
              subtitle={t(`reminders.kinds.${kind}`)}
              trailing={
                settings.rechecks[kind] && (
                  <IconButton
                    icon="close"
                    color="textMuted"
                    label={t('reminders.remove', { time: timeText })}
                    onPress={() => onCancelRecheck(kind)}
                  />
                )
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}
