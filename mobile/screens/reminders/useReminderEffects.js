import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { ReminderScheduler } from './reminderScheduler';
import { useToast } from '../../components/toast';
import { useDataLayer, useServices } from '../../store/dependencies';
import { useDocument } from '../../store/documents';
import {
  LECTURE_REMINDERS_DOCUMENT,
  useLectureReminderRefresh,
} from '../../store/lectureReminders';
import { useNotificationPermission } from '../../store/notificationPermission';
import { REMINDERS_DOCUMENT } from '../../store/reminderSettings';
import { selectProfiles, selectUserId } from '../../store/sessionSlice';

const SCHEDULING_ERROR = { code: 'reminder_scheduling_failed' };

function useReminderScheduling(scheduler) {
  const { t } = useTranslation();
  const { appState } = useServices();
  const { showError } = useToast();
  const profiles = useSelector(selectProfiles);
  const entryVersions = useSelector((state) => state.sync.entryVersions);
  const [{ currentData: settingsByProfileId }] = useDocument(REMINDERS_DOCUMENT);
  const isPermitted = useNotificationPermission().status === 'granted';

  useEffect(() => {
    if (!settingsByProfileId) return undefined;
    const reconcileReminders = () =>
      scheduler
        .reconcileReminders({ t, profiles, settingsByProfileId, isPermitted })
        .catch(() => showError(SCHEDULING_ERROR));
    reconcileReminders();
    // Android applies a new time zone or exact-alarm setting only to alarms that are set again.
    return appState.addForegroundListener((isForeground) => isForeground && reconcileReminders());
  }, [
    appState,
    entryVersions,
    isPermitted,
    profiles,
    scheduler,
    settingsByProfileId,
    showError,
    t,
  ]);
}

function useLectureReminderScheduling(scheduler) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [{ currentData: reminders }] = useDocument(LECTURE_REMINDERS_DOCUMENT);
  const isPermitted = useNotificationPermission().status === 'granted';
  useLectureReminderRefresh();

  useEffect(() => {
    if (!reminders) return;
    scheduler
      .reconcileLectureReminders({ t, reminders, isPermitted })
      .catch(() => showError(SCHEDULING_ERROR));
  }, [isPermitted, reminders, scheduler, showError, t]);
}

function useCancellationAtSignOut(scheduler) {
  const store = useStore();
  const { showError } = useToast();
  useEffect(
    () => () => {
      // The app also unmounts when Android destroys its activity, and reminders must outlive that.
      if (selectUserId(store.getState()) === scheduler.userId) return;
      scheduler.cancelAllNotifications().catch(() => showError(SCHEDULING_ERROR));
    },
    [scheduler, showError, store],
  );
}

function useNotificationTaps() {
  const navigation = useNavigation();
  const { localNotifications } = useServices();
  useEffect(
    () =>
      // Pushing leaves a form that is already open, perhaps for another profile, untouched.
      localNotifications.addTapListener(({ name, params }) =>
        navigation.dispatch(StackActions.push(name, params)),
      ),
    [localNotifications, navigation],
  );
}

/** Mount once for each signed-in account, after the root navigator. */
export function useReminderEffects() {
  const { localNotifications } = useServices();
  const { logRepositories } = useDataLayer();
  const userId = useSelector(selectUserId);
  const [scheduler] = useState(
    () => new ReminderScheduler({ localNotifications, logRepositories, userId }),
  );
  useReminderScheduling(scheduler);
  useLectureReminderScheduling(scheduler);
  useCancellationAtSignOut(scheduler);
  useNotificationTaps();
}
