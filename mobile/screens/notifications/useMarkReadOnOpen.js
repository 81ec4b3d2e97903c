import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import {
  useGetUnreadNotificationsQuery,
  useMarkNotificationReadMutation,
} from '../../api/notificationsApi';

function findNotificationId(notifications, { name, params = {} }) {
  return notifications.find(
    ({ routeName, routeParams }) => routeName === name && shallowEqual(routeParams, params),
  )?.id;
}

/** Marks a notification read when the root stack shows its subject, however the user got there. */
export function useMarkReadOnOpen() {
  const notifications = useGetUnreadNotificationsQuery().currentData?.latest ?? [];
  const [markRead] = useMarkNotificationReadMutation();
  const id = useNavigationState(({ routes, index }) =>
    findNotificationId(notifications, routes[index]),
  );
  useEffect(() => {
    if (id) markRead(id);
  }, [id, markRead]);
}
