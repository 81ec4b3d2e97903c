import { useIsFocused } from '@react-navigation/native';

const POLLING_INTERVAL_MS = 10_000;

/** Returns query options that refetch a list while its screen is visible. */
export function usePollingOptions() {
  return {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  };
}
