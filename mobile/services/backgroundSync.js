import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'sync-log';
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundSync = {
  /** Must run at module scope: the system can start the app for the task alone, without React. */
  defineTask(runSync) {
    TaskManager.defineTask(TASK_NAME, () =>
      runSync().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },

  async registerTask() {
    const status = await BackgroundTask.getStatusAsync();
    if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
    await BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  },
};
