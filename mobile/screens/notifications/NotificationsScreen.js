import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotificationRow } from './NotificationRow';
import { NOTIFICATION_POLLING, useUnreadCount } from './unreadCount';
import {
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} from '../../api/notificationsApi';
import { EmptyState } from '../../components/EmptyState';
import { Header, HeaderButton } from '../../components/Header';
import { ListCardCell } from '../../components/ListCardCell';
import { PagedListBody } from '../../components/PagedListBody';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/toast';
import { useNow } from '../../components/useNow';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const now = useNow();
  const unreadCount = useUnreadCount();
  const query = useListNotificationsInfiniteQuery(undefined, NOTIFICATION_POLLING);
  const [markRead] = useMarkNotificationReadMutation();
  const [markAllRead] = useMarkAllNotificationsReadMutation();
  const rowCount = query.currentData?.pages.flatMap((page) => page.results).length;

  function openNotification({ id, isRead, routeName, routeParams }) {
    if (!isRead) markRead(id);
    // `pop` returns to the existing tabs instead of stacking a second copy.
    navigation.navigate(routeName, routeParams, { pop: true });
  }

  return (
    <Screen
      header={
        <Header
          title={t('notifications.title')}
          subtitle={unreadCount > 0 && t('notifications.unreadCount', { count: unreadCount })}
          actions={
            unreadCount > 0 && (
              <HeaderButton
                icon="checkmark-done"
                label={t('notifications.markAllRead')}
                onPress={() => markAllRead().unwrap().catch(showError)}
              />
            )
          }
        />
      }
    >
      <PagedListBody
        query={query}
        contentContainerStyle={styles.list}
        emptyState={
          <EmptyState
            icon="notifications"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        }
        renderItem={({ item, index }) => (
          <ListCardCell index={index} rowCount={rowCount}>
            <NotificationRow notification={item} now={now} onPress={() => openNotification(item)} />
          </ListCardCell>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
});
