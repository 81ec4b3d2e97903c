import { useTranslation } from 'react-i18next';

import { STATUS_APPEARANCE } from './statusAppearance';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';

function describeStatus(t, { status, requiresShipping, cancellationReason }, isCustomer) {
  if (status === 'cancelled') return t(`shop.order.cancellationReasons.${cancellationReason}`);
  const name = status === 'paid' && !requiresShipping ? 'paidWithoutShipping' : status;
  return t(`shop.order.${isCustomer ? 'customerHints' : 'staffHints'}.${name}`);
}

/** The order's state, and what happens next. */
export function OrderStatusCard({ order, isCustomer }) {
  const { t } = useTranslation();
  const { icon, tone } = STATUS_APPEARANCE[order.status];
  return (
    <Card tone={tone}>
      <Row gap="md">
        <IconBadge isFilled icon={icon} tone={tone} size={48} />
        <Column fill>
          <Text variant="header" role="heading">
            {t(`shop.order.headlines.${order.status}`)}
          </Text>
          <Text variant="caption">{describeStatus(t, order, isCustomer)}</Text>
        </Column>
      </Row>
    </Card>
  );
}
