import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { OrderLineRow } from './OrderLineRow';
import { OrderStatusCard } from './OrderStatusCard';
import { OrderTimeline } from './OrderTimeline';
import { PaymentCard } from './PaymentCard';
import { StatusButton } from './StatusButton';
import { useGetOrderQuery } from '../../../api/shopApi';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Header } from '../../../components/Header';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { VideoPlayer } from '../../../components/VideoPlayer';
import { convertToFen } from '../../../domain/shop/money';
import { formatInstant } from '../../../locales/formatters';
import { selectUserId } from '../../../store/sessionSlice';
import { AddressRow } from '../addresses/AddressRow';
import { CustomerRow } from '../CustomerRow';
import { Totals } from '../Totals';

function PaidVideos({ lines }) {
  return lines
    .filter((line) => line.videoUrl)
    .map((line) => (
      <Fragment key={line.productId}>
        <SectionHeader title={line.name} />
        <VideoPlayer url={line.videoUrl} />
      </Fragment>
    ));
}

function ContactCard({ order: { customer, address, trackingNumber }, isCustomer }) {
  const { t } = useTranslation();
  if (isCustomer && !address) return null;
  return (
    <ListCard>
      {!isCustomer && <CustomerRow customer={customer} />}
      {address && <AddressRow address={address} />}
      {trackingNumber ? (
        <ListRow icon="barcode" title={t('shop.order.tracking')}>
          <Text selectable variant="caption" color="textMuted">
            {trackingNumber}
          </Text>
        </ListRow>
      ) : null}
    </ListCard>
  );
}

function OrderDetails({ order }) {
  const { t } = useTranslation();
  const isCustomer = useSelector(selectUserId) === order.customer?.id;
  return (
    <>
      <OrderStatusCard order={order} isCustomer={isCustomer} />
      {isCustomer && order.status === 'confirmed' && <PaymentCard order={order} />}
      <PaidVideos lines={order.lines} />
      <Card title={t('shop.order.products')}>
        {order.lines.map((line) => (
          <OrderLineRow key={line.productId} line={line} />
        ))}
        <Divider />
        <Totals
          totalFen={convertToFen(order.total)}
          memberSavingFen={convertToFen(order.memberSaving)}
        />
      </Card>
      <ContactCard order={order} isCustomer={isCustomer} />
      <OrderTimeline order={order} />
      {order.nextStatuses.includes('cancelled') && (
        <StatusButton order={order} status="cancelled" variant="plain" tone="danger" />
      )}
    </>
  );
}

export function OrderScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetOrderQuery(route.params.orderId);
  const order = query.currentData;
  const nextStatus = order?.nextStatuses.find((status) => status !== 'cancelled');
  return (
    <Screen
      header={
        <Header
          title={t('shop.order.title', { number: order?.number ?? '' })}
          subtitle={order && formatInstant(t, order.createdAt, 'full')}
        />
      }
      footer={nextStatus && <StatusButton order={order} status={nextStatus} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryState query={query}>{() => <OrderDetails order={order} />}</QueryState>
      </ScrollBody>
    </Screen>
  );
}
