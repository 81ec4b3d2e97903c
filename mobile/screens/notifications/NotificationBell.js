import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatBadgeCount, useUnreadCount } from './unreadCount';
import { HeaderButton } from '../../components/Header';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { RADIUS } from '../../constants/theme';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const count = useUnreadCount();
  return (
    <View>
      <HeaderButton
        icon="notifications-outline"
        label={count > 0 ? t('notifications.bell', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.danger }]}>
          <Text variant="small" color="onTone" align="center" allowFontScaling={false}>
            {formatBadgeCount(count)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 19,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.full,
    pointerEvents: 'none',
  },
});
