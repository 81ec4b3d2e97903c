import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { backgroundSync } from './backgroundSync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('Network request failed'))],
])('the task reports %s', async (resultName, runSync) => {
  backgroundSync.defineTask(runSync);
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult[resultName]);
});

test.each([
  ['Available', 1],
  ['Restricted', 0],
])('status %s registers the task %d times', async (statusName, expectedCount) => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTask.BackgroundTaskStatus[statusName]);

  await backgroundSync.registerTask();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledTimes(expectedCount);
});
