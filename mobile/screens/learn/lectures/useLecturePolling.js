import { useIsFocused } from '@react-navigation/native';

const POLLING_INTERVAL_MS = 30_000;

/** Returns the query options that follow a host's changes while the screen is in front. */
export function useLecturePolling() {
  return {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  };
}
