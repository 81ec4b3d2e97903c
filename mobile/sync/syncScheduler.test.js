import { SyncScheduler } from './syncScheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

async function listRunTimesMs(getOutcome, durationMs) {
  const runTimesMs = [];
  const scheduler = new SyncScheduler(() => {
    runTimesMs.push(Date.now());
    return getOutcome();
  });
  scheduler.startSchedule();
  await jest.advanceTimersByTimeAsync(durationMs);
  scheduler.stopSchedule();
  return runTimesMs;
}

test('syncs every minute', async () => {
  expect(await listRunTimesMs(() => Promise.resolve(), 130_000)).toEqual([0, 60_000, 120_000]);
});

test('retries with backoff', async () => {
  expect(await listRunTimesMs(() => Promise.reject(), 20_000)).toEqual([0, 2000, 6000, 14_000]);
});

test('does not sync after it is stopped', async () => {
  const runTimesMs = await listRunTimesMs(() => Promise.resolve(), 1000);

  await jest.advanceTimersByTimeAsync(300_000);

  expect(runTimesMs).toEqual([0]);
});

test('requests during a run share one further run', async () => {
  const runSync = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  const scheduler = new SyncScheduler(runSync);
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(1);

  for (let index = 0; index < 5; index += 1) scheduler.requestSync();
  await jest.runAllTimersAsync();

  expect(runSync).toHaveBeenCalledTimes(2);
});
