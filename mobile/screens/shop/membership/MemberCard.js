import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../../../components/artwork/Logo';
import { Column, Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/ThemeProvider';
import { BRAND_COLORS } from '../../../constants/colors';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../../constants/theme';
import { formatDay, formatInstant } from '../../../locales/formatters';
import { getCustomerName } from '../CustomerRow';

const STATUS_PILLS = {
  requested: { icon: 'time', tone: 'warning' },
  active: { icon: 'checkmark-circle', tone: 'success' },
};

export function describeMembership(t, { status, since, createdAt }) {
  return status === 'active'
    ? t('shop.membership.since', { date: formatDay(t, since, 'full') })
    : t('shop.membership.requestedOn', { date: formatInstant(t, createdAt, 'full') });
}

/** The member's card, or without `membership` its preview. */
export function MemberCard({ membership }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const borderColor = membership?.status === 'active' ? BRAND_COLORS.island : colors.headerControl;
  return (
    <View style={[styles.card, { backgroundColor: colors.header, borderColor }]}>
      <Row align="flex-start">
        <Column fill gap="sm" align="flex-start">
          <Text variant="title" style={styles.title}>
            {t('shop.membership.cardTitle')}
          </Text>
          {membership && (
            <Pill
              {...STATUS_PILLS[membership.status]}
              label={t(`shop.membership.statuses.${membership.status}`)}
            />
          )}
        </Column>
        <Logo size={84} />
      </Row>
      <Column>
        <Text variant="header" color="onHeader">
          {membership ? getCustomerName(t, membership.customer) : t('shop.membership.offer')}
        </Text>
        <Text variant="caption" color="onHeaderMuted">
          {membership ? describeMembership(t, membership) : t('shop.membership.offerDetail')}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 210,
    justifyContent: 'space-between',
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    boxShadow: FLOATING_SHADOW,
  },
  title: { color: BRAND_COLORS.island },
});
