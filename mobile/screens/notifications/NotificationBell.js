import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatBadgeCount, useUnreadCount } from './unreadCount';
import { BadgedHeaderButton } from '../../components/BadgedHeaderButton';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <BadgedHeaderButton
      icon="notifications-outline"
      label={count > 0 ? t('notifications.bell', { count }) : t('notifications.title')}
      badgeText={formatBadgeCount(count)}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
