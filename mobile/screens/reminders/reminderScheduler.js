import { Mutex } from 'async-mutex';

import { canEditLog } from '../../domain/profiles';
import { getReminderDayRange, getReminderEntryType, listReminders } from '../../domain/reminders';
import { formatInstant } from '../../locales/formatters';
import { getProfileTextOptions } from '../../locales/profileTextOptions';
import { getReminderSettings } from '../../store/reminderSettings';

const LOG_ID_PREFIX = 'reminder:';
const LECTURE_ID_PREFIX = 'lecture:';
// iOS truncates a time to whole seconds and rejects one that has passed.
const MIN_LEAD_TIME_MS = 2000;

/** The text can appear on a locked phone, so it has no value and does not mention a low. */
function createNotification(t, profile, { kind, time, dailyTime }) {
  const params = { profileId: profile.id, type: getReminderEntryType(kind) };
  return {
    id: `${LOG_ID_PREFIX}${profile.id}:${kind}:${time ?? dailyTime}`,
    title: t(`reminders.notification.titles.${kind}`),
    body: t('reminders.notification.body', getProfileTextOptions(profile)),
    route: { name: 'AddEntry', params },
    isTimeSensitive: true,
    time,
    dailyTime,
  };
}

function createLectureNotification(t, { lectureId, title, startAt, time }) {
  return {
    id: `${LECTURE_ID_PREFIX}${lectureId}:${time}`,
    title: t('learn.reminder.notification', { time: formatInstant(t, startAt, 'time') }),
    body: title,
    route: { name: 'Lecture', params: { lectureId } },
    time,
  };
}

/** Keeps one account's reminders scheduled on the phone. Its operations are serialised. */
export class ReminderScheduler {
  constructor({ localNotifications, logRepositories, userId }) {
    this.localNotifications = localNotifications;
    this.logRepositories = logRepositories;
    this.userId = userId;
    this.mutex = new Mutex();
  }

  /** Cancels the reminders that no longer apply and, if `isPermitted`, schedules the others. */
  reconcileReminders({ t, profiles, settingsByProfileId, isPermitted }) {
    return this.mutex.runExclusive(async () => {
      const notifications = [];
      for (const profile of profiles.filter(canEditLog)) {
        const settings = getReminderSettings(settingsByProfileId, profile.id);
        const reminders = await this.loadReminders(profile.id, settings);
        notifications.push(
          ...reminders.map((reminder) => createNotification(t, profile, reminder)),
        );
      }
      await this.replaceNotifications({ t, idPrefix: LOG_ID_PREFIX, notifications, isPermitted });
    });
  }

  reconcileLectureReminders({ t, reminders, isPermitted }) {
    const notifications = reminders.map((reminder) => createLectureNotification(t, reminder));
    return this.mutex.runExclusive(() =>
      this.replaceNotifications({ t, idPrefix: LECTURE_ID_PREFIX, notifications, isPermitted }),
    );
  }

  /** Cancels every local notification, not only reminders: all of them belong to the account. */
  cancelAllNotifications() {
    return this.mutex.runExclusive(() => this.localNotifications.cancelAllNotifications());
  }

  /** Leaves the notifications whose id does not start with `idPrefix` untouched. */
  async replaceNotifications({ t, idPrefix, notifications, isPermitted }) {
    const { localNotifications } = this;
    await localNotifications.configure({ channelName: t('reminders.title') });

    const currentIds = notifications.map(({ id }) => id);
    for (const id of await localNotifications.listScheduledIds()) {
      const isObsolete = id.startsWith(idPrefix) && !currentIds.includes(id);
      if (isObsolete) await localNotifications.cancelNotification(id);
    }

    // One that is already due is left alone: Android may still be about to deliver it.
    for (const notification of isPermitted ? notifications : []) {
      const isDue =
        notification.time && Date.parse(notification.time) < Date.now() + MIN_LEAD_TIME_MS;
      if (!isDue) await localNotifications.scheduleNotification(notification);
    }
  }

  async loadReminders(profileId, settings) {
    const { userId } = this;
    const repository = this.logRepositories.getRepository(userId, profileId);
    const needsLog =
      settings.afterMealMinutes > 0 || Object.values(settings.rechecks).some(Boolean);
    const entries = needsLog
      ? await repository.listEntries(...getReminderDayRange(new Date()))
      : [];
    return listReminders({ settings, entries, userId });
  }
}
