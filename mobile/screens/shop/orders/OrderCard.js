import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OrderLineRow } from './OrderLineRow';
import { STATUS_APPEARANCE } from './statusAppearance';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { Quantity } from '../../../components/Quantity';
import { Text } from '../../../components/Text';
import { formatYuan } from '../../../domain/shop/money';
import { formatInstant, joinDetails } from '../../../locales/formatters';

const MAX_LISTED_LINE_COUNT = 2;

/** An order in a list. `customerName` is for the staff's queue. */
export function OrderCard({ order, customerName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unlistedCount = order.lines.length - MAX_LISTED_LINE_COUNT;
  const isPaymentDue = order.status === 'confirmed';
  const dateText = isPaymentDue
    ? t('shop.payment.due', { time: formatInstant(t, order.paymentDueAt) })
    : formatInstant(t, order.createdAt, 'full');
  return (
    <Card onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Row justify="space-between" wrap>
        <Text variant="section">{t('shop.order.title', { number: order.number })}</Text>
        <Pill {...STATUS_APPEARANCE[order.status]} label={t(`shop.statuses.${order.status}`)} />
      </Row>
      {order.lines.slice(0, MAX_LISTED_LINE_COUNT).map((line) => (
        <OrderLineRow key={line.productId} line={line} />
      ))}
      {unlistedCount > 0 && (
        <Text variant="caption" color="textMuted">
          {t('shop.orders.moreProducts', { count: unlistedCount })}
        </Text>
      )}
      <Divider />
      <Row>
        <Column fill>
          <Text variant="caption" color={isPaymentDue ? 'warning' : 'textMuted'}>
            {joinDetails([customerName, dateText])}
          </Text>
        </Column>
        <Quantity variant="section" value={formatYuan(order.total)} />
      </Row>
    </Card>
  );
}
