import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useActivateMembershipMutation,
  useListMembershipsInfiniteQuery,
  useRemoveMembershipRequestMutation,
} from '../../../api/shopApi';
import { ConfirmedActionButton } from '../../../components/ConfirmedActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { HeaderTabs } from '../../../components/HeaderTabs';
import { Row } from '../../../components/Layout';
import { ListCard } from '../../../components/ListCard';
import { PagedListBody } from '../../../components/PagedListBody';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { CustomerRow, getCustomerName } from '../CustomerRow';
import { describeMembership } from '../membership/MemberCard';

function RequestActions({ customer }) {
  const { t } = useTranslation();
  const [activateMembership] = useActivateMembershipMutation();
  const [removeRequest] = useRemoveMembershipRequestMutation();
  const name = getCustomerName(t, customer);

  const getActionProps = (actionName) => ({
    isCompact: true,
    style: styles.action,
    label: t(`shop.members.${actionName}.action`),
    confirmation: {
      title: t(`shop.members.${actionName}.title`, { name }),
      message: t(`shop.members.${actionName}.message`),
    },
    successMessage: t(`shop.members.${actionName}.done`),
  });

  return (
    <Row role="group" aria-label={name} style={styles.actions}>
      <ConfirmedActionButton
        {...getActionProps('remove')}
        variant="tinted"
        tone="neutral"
        runAction={() => removeRequest(customer.id).unwrap()}
      />
      <ConfirmedActionButton
        {...getActionProps('activate')}
        runAction={() => activateMembership(customer.id).unwrap()}
      />
    </Row>
  );
}

function MembershipItem({ membership }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <CustomerRow customer={membership.customer}>
        <Text variant="caption" color="textMuted">
          {describeMembership(t, membership)}
        </Text>
      </CustomerRow>
      {membership.status === 'requested' && <RequestActions customer={membership.customer} />}
    </ListCard>
  );
}

export function AdminMembershipsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('requested');
  const query = useListMembershipsInfiniteQuery({ status });
  const options = ['requested', 'active'].map((value) => ({
    value,
    label: t(`shop.members.${value}.tab`),
  }));
  return (
    <Screen
      header={
        <Header title={t('shop.members.title')}>
          <HeaderTabs options={options} value={status} onChange={setStatus} />
        </Header>
      }
    >
      <PagedListBody
        query={query}
        keyExtractor={({ customer }) => customer.id}
        renderItem={({ item }) => <MembershipItem membership={item} />}
        emptyState={
          <EmptyState
            icon="ribbon"
            title={t(`shop.members.${status}.emptyTitle`)}
            message={t(`shop.members.${status}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: SPACING.md },
  action: { flex: 1 },
});
