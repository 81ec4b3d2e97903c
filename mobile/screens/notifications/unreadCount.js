import { useGetUnreadNotificationsQuery } from '../../api/notificationsApi';

const POLLING_INTERVAL_MS = 30_000;
const MAX_BADGE_COUNT = 99;

export const NOTIFICATION_POLLING = {
  pollingInterval: POLLING_INTERVAL_MS,
  skipPollingIfUnfocused: true,
};

export function useUnreadCount() {
  const { currentData } = useGetUnreadNotificationsQuery(undefined, NOTIFICATION_POLLING);
  return currentData?.unreadCount ?? 0;
}

/** Returns a badge's text, or undefined for no badge. */
export function formatBadgeCount(count) {
  if (count === 0) return undefined;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
