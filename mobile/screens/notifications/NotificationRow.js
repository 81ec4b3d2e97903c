import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatAge, joinDetails } from '../../locales/formatters';

const APPEARANCE_BY_KIND = {
  consultationAssigned: { icon: 'medkit', tone: 'primary' },
  consultationMessage: { icon: 'chatbubbles', tone: 'primary' },
  consultationClosed: { icon: 'checkmark-done', tone: 'primary' },
  consultationEscalated: { icon: 'alarm', tone: 'danger' },
  carePlanStarted: { icon: 'heart', tone: 'success' },
  carePlanEnded: { icon: 'flag', tone: 'neutral' },
  followUpScheduled: { icon: 'calendar', tone: 'success' },
  followUpMissed: { icon: 'calendar', tone: 'warning' },
  staffVerified: { icon: 'shield-checkmark', tone: 'success' },
  staffRejected: { icon: 'shield', tone: 'warning' },
  staffRevoked: { icon: 'shield', tone: 'warning' },
  postCommented: { icon: 'chatbox-ellipses', tone: 'exercise' },
  postRestored: { icon: 'eye', tone: 'exercise' },
  postRemoved: { icon: 'eye-off', tone: 'warning' },
  orderConfirmed: { icon: 'bag-check', tone: 'carbs' },
  orderPaid: { icon: 'wallet', tone: 'carbs' },
  orderShipped: { icon: 'cube', tone: 'carbs' },
  orderCompleted: { icon: 'checkmark-circle', tone: 'success' },
  orderCancelled: { icon: 'close-circle', tone: 'neutral' },
  membershipActivated: { icon: 'ribbon', tone: 'insulin' },
  unknown: { icon: 'notifications', tone: 'neutral' },
};

export function NotificationRow({ notification, now, onPress }) {
  const { t } = useTranslation();
  const { eventCount, isRead, occurredAt } = notification;
  // A newer server can send a kind that this version does not know.
  const kind = notification.kind in APPEARANCE_BY_KIND ? notification.kind : 'unknown';
  return (
    <ListRow
      leading={<IconBadge {...APPEARANCE_BY_KIND[kind]} isFilled={!isRead} />}
      title={t(`notifications.kinds.${kind}.title`, { count: eventCount })}
      subtitle={t(`notifications.kinds.${kind}.message`)}
      trailing={isRead ? null : <Icon name="ellipse" size={12} color="primary" />}
      onPress={onPress}
    >
      <Text variant={isRead ? 'caption' : 'label'} color={isRead ? 'textMuted' : 'primary'}>
        {joinDetails([!isRead && t('notifications.unread'), formatAge(t, occurredAt, now)])}
      </Text>
    </ListRow>
  );
}
