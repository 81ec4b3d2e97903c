import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useListOrderQueueInfiniteQuery } from '../../../api/shopApi';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { PagedListBody } from '../../../components/PagedListBody';
import { Screen } from '../../../components/Screen';
import { ORDER_STATUSES } from '../../../domain/shop/limits';
import { selectUser } from '../../../store/sessionSlice';
import { getCustomerName } from '../CustomerRow';
import { OrderCard } from '../orders/OrderCard';
import { STATUS_APPEARANCE } from '../orders/statusAppearance';

const STAFF_STATUSES = ['requested', 'confirmed'];

export function StaffOrdersScreen() {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectUser)?.role === 'admin';
  const [status, setStatus] = useState('requested');
  const query = useListOrderQueueInfiniteQuery({ status });
  const options = (isAdmin ? ORDER_STATUSES : STAFF_STATUSES).map((value) => ({
    value,
    label: t(`shop.statuses.${value}`),
  }));
  return (
    <Screen header={<Header title={t('shop.queue.title')} />}>
      <PagedListBody
        query={query}
        renderItem={({ item }) => (
          <OrderCard order={item} customerName={getCustomerName(t, item.customer)} />
        )}
        ListHeaderComponent={
          <ChipGroup
            isScrollable
            label={t('shop.queue.status')}
            options={options}
            value={status}
            onChange={setStatus}
          />
        }
        emptyState={
          <EmptyState
            {...STATUS_APPEARANCE[status]}
            title={t('shop.queue.emptyTitle')}
            message={t('shop.queue.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
