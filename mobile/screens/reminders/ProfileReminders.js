import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DailyTimesSection } from './DailyTimesSection';
import { UpcomingSection } from './UpcomingSection';
import { ChipGroup } from '../../components/ChipGroup';
import { Column } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { QueryState } from '../../components/QueryState';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../components/toast';
import { SPACING } from '../../constants/theme';
import { useNotificationPermission } from '../../store/notificationPermission';
import { useReminderSettings } from '../../store/reminderSettings';

const AFTER_MEAL_MINUTE_OPTIONS = [60, 90, 120, 180];
const DEFAULT_AFTER_MEAL_MINUTES = 120;

function AfterLoggingSection({ settings: { isLowRecheckAutomatic, afterMealMinutes }, onChange }) {
  const { t } = useTranslation();
  const formatDelay = (minutes) => t('reminders.afterMeal.hours', { hours: minutes / 60 });
  return (
    <>
      <SectionHeader title={t('reminders.afterLogging')} />
      <ListCard>
        <SwitchRow
          icon="arrow-down-circle"
          tone="low"
          title={t('reminders.kinds.lowRecheck')}
          subtitle={t('reminders.lowRecheckHint')}
          value={isLowRecheckAutomatic}
          onValueChange={(isOn) => onChange(() => ({ isLowRecheckAutomatic: isOn }))}
        />
        <Column style={afterMealMinutes > 0 && styles.delayOptions}>
          <SwitchRow
            icon="restaurant"
            tone="carbs"
            title={t('reminders.kinds.afterMeal')}
            subtitle={t('reminders.afterMeal.hint')}
            value={afterMealMinutes > 0}
            onValueChange={(isOn) =>
              onChange(() => ({ afterMealMinutes: isOn ? DEFAULT_AFTER_MEAL_MINUTES : 0 }))
            }
          />
          {afterMealMinutes > 0 && (
            <ChipGroup
              label={t('reminders.afterMeal.delay')}
              value={afterMealMinutes}
              onChange={(minutes) => onChange(() => ({ afterMealMinutes: minutes }))}
              options={AFTER_MEAL_MINUTE_OPTIONS.map((value) => ({
                value,
                label: formatDelay(value),
              }))}
            />
          )}
        </Column>
      </ListCard>
    </>
  );
}

export function ProfileReminders({ profileId }) {
  const { showError } = useToast();
  const { query, updateSettings, setRecheck } = useReminderSettings(profileId);
  const { status, requestPermission } = useNotificationPermission();

  function changeSettings(computeChanges) {
    updateSettings(computeChanges)
      .then(() => status === 'undetermined' && requestPermission())
      .catch(showError);
  }

  return (
    <QueryState query={query}>
      {(settings) => (
        <>
          {status === 'granted' && (
            <UpcomingSection
              profileId={profileId}
              settings={settings}
              onCancelRecheck={(kind) => setRecheck(kind, null).catch(showError)}
            />
          )}
          <AfterLoggingSection settings={settings} onChange={changeSettings} />
          <DailyTimesSection dailyTimes={settings.dailyTimes} onChange={changeSettings} />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  delayOptions: { paddingBottom: SPACING.sm },
});
