import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/dialogs/DialogProvider';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { MAX_DAILY_TIME_COUNT } from '../../domain/reminders';
import { createEntryTime } from '../../domain/time';
import { formatEntryTime } from '../../locales/formatters';

export function DailyTimesSection({ dailyTimes, onChange }) {
  const { t } = useTranslation();
  const { pickDateTime } = useDialogs();
  const isFull = dailyTimes.length >= MAX_DAILY_TIME_COUNT;

  async function addTime() {
    const title = t('reminders.daily.add');
    const date = await pickDateTime({ title, mode: 'time', value: new Date() });
    if (!date) return;
    const newTime = formatEntryTime(createEntryTime(date));
    onChange((settings) => ({
      dailyTimes: [...new Set([...settings.dailyTimes, newTime])].sort(),
    }));
  }

  function removeTime(removedTime) {
    onChange((settings) => ({
      dailyTimes: settings.dailyTimes.filter((time) => time !== removedTime),
    }));
  }

  return (
    <>
      <SectionHeader
        title={t('reminders.daily.title')}
        detail={isFull && t('reminders.daily.limit', { max: MAX_DAILY_TIME_COUNT })}
      />
      <ListCard>
        {dailyTimes.map((time) => (
          <ListRow
            key={time}
            icon="alarm"
            title={time}
            trailing={
              <IconButton
                icon="trash-outline"
                color="textMuted"
                label={t('reminders.remove', { time })}
                onPress={() => removeTime(time)}
              />
            }
          />
        ))}
        {!isFull && (
          <ListRow
            icon="add"
            aria-label={t('reminders.daily.add')}
            title={t('reminders.daily.add')}
            subtitle={dailyTimes.length === 0 && t('reminders.daily.hint')}
            onPress={addTime}
          />
        )}
      </ListCard>
    </>
  );
}
