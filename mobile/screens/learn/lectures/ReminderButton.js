import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { useDialogs } from '../../../components/dialogs/DialogProvider';
import { useToast } from '../../../components/toast';
import { createLectureReminder } from '../../../domain/lectures';
import { formatInstant } from '../../../locales/formatters';
import { useServices } from '../../../store/dependencies';
import { useDocument } from '../../../store/documents';
import { invalidateLectures, LECTURE_REMINDERS_DOCUMENT } from '../../../store/lectureReminders';
import { useNotificationPermission } from '../../../store/notificationPermission';

export function ReminderButton({ lecture, isCompact }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { linking } = useServices();
  const { confirmAction } = useDialogs();
  const { showError } = useToast();
  const { status, requestPermission } = useNotificationPermission();
  const [{ currentData: reminders }, updateReminders] = useDocument(LECTURE_REMINDERS_DOCUMENT);
  const reminder = reminders?.find(({ lectureId }) => lectureId === lecture.id);
  const isRescheduled = Boolean(reminder) && reminder.startAt !== lecture.startAt;

  useEffect(() => {
    // Either start time can be the older one, so both are fetched again.
    if (isRescheduled) dispatch(invalidateLectures());
  }, [dispatch, isRescheduled]);

  const omitReminder = (allReminders) =>
    allReminders.filter(({ lectureId }) => lectureId !== lecture.id);

  async function offerSettings() {
    const isConfirmed = await confirmAction({
      title: t('reminders.permission.deniedTitle'),
      message: t('reminders.permission.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await linking.openAppSettings();
  }

  async function addReminder() {
    if ((await requestPermission()) !== 'granted') return offerSettings();
    const newReminder = createLectureReminder(lecture, new Date());
    return updateReminders((allReminders) => [...omitReminder(allReminders), newReminder]);
  }

  if (reminder && status === 'granted') {
    return (
      <Button
        isCompact={isCompact}
        variant="tinted"
        tone="success"
        icon="checkmark-circle"
        label={t('learn.reminder.set', { time: formatInstant(t, reminder.time, 'time') })}
        accessibilityHint={t('learn.reminder.cancelHint')}
        onPress={() => updateReminders(omitReminder).catch(showError)}
      />
    );
  }
  return (
    <Button
      isCompact={isCompact}
      icon="notifications"
      label={t('learn.reminder.add')}
      onPress={() => addReminder().catch(showError)}
    />
  );
}
