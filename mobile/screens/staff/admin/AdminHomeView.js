import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetAdminSummaryQuery } from '../../../api/staffApi';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { QueryState } from '../../../components/QueryState';
import { ScrollBody } from '../../../components/ScrollBody';
import { ChartSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';

const QUEUES = [
  {
    routeName: 'AdminStaff',
    countName: 'staffApplicationCount',
    icon: 'shield-checkmark',
    tone: 'primary',
  },
  { routeName: 'AdminModeration', countName: 'postCount', icon: 'flag', tone: 'carbs' },
  { routeName: 'StaffOrders', countName: 'orderCount', icon: 'receipt', tone: 'exercise' },
  {
    routeName: 'AdminMemberships',
    countName: 'membershipRequestCount',
    icon: 'ribbon',
    tone: 'insulin',
  },
];

function QueueTile({ queue: { routeName, icon, tone }, count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`staff.admin.queues.${routeName}`);
  const isWaiting = count > 0;
  return (
    <Card
      tone={isWaiting ? tone : undefined}
      aria-label={t('staff.admin.queueLabel', { title, count })}
      onPress={() => navigation.navigate(routeName)}
      style={styles.tile}
    >
      <Row justify="space-between">
        <IconBadge icon={icon} tone={tone} isFilled={isWaiting} />
        <Text variant="title" color={isWaiting ? tone : 'textMuted'}>
          {count}
        </Text>
      </Row>
      <Text variant="bodyStrong">{title}</Text>
    </Card>
  );
}

function WaitingSummary({ summary }) {
  const { t } = useTranslation();
  const count = QUEUES.reduce((sum, { countName }) => sum + summary[countName], 0);
  return (
    <>
      <Card accessible>
        <Row gap="lg">
          {count > 0 ? (
            <Text variant="display">{count}</Text>
          ) : (
            <IconBadge icon="checkmark-done" tone="success" size={56} />
          )}
          <Column fill>
            <Text variant="section">
              {count > 0 ? t('staff.admin.waiting', { count }) : t('staff.admin.nothingWaiting')}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('staff.admin.waitingHint')}
            </Text>
          </Column>
        </Row>
      </Card>
      <Row wrap gap="md" align="stretch">
        {QUEUES.map((queue) => (
          <QueueTile key={queue.routeName} queue={queue} count={summary[queue.countName]} />
        ))}
      </Row>
    </>
  );
}

export function AdminHomeView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetAdminSummaryQuery();
  const { refetch } = query;

  // Each screen that opens from here can change a count.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return (
    <ScrollBody onRefresh={refetch}>
      <QueryState query={query} skeleton={<ChartSkeleton />}>
        {(summary) => <WaitingSummary summary={summary} />}
      </QueryState>
      <ListSection title={t('staff.admin.editors')}>
        <ListRow
          icon="pricetags"
          tone="exercise"
          title={t('staff.admin.catalog')}
          subtitle={t('staff.admin.catalogHint')}
          onPress={() => navigation.navigate('AdminCatalog')}
        />
        <ListRow
          icon="restaurant"
          tone="carbs"
          title={t('foods.admin.title')}
          subtitle={t('staff.admin.foods')}
          onPress={() => navigation.navigate('AdminFoods')}
        />
      </ListSection>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
});
