import * as Haptics from 'expo-haptics';

export const haptics = {
  notifySuccess() {
    // Feedback is optional: a phone without a vibrator must not fail the save.
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});
  },
};
