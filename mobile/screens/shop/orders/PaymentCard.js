import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Quantity } from '../../../components/Quantity';
import { Text } from '../../../components/Text';
import { useDialer } from '../../../components/useDialer';
import { formatYuan } from '../../../domain/shop/money';
import { formatInstant, joinDetails } from '../../../locales/formatters';
import { selectAppConfig } from '../../../store/sessionSlice';

function PaymentMethod({ details, ...rowProps }) {
  if (!details) return null;
  return (
    <>
      <Divider />
      <ListRow {...rowProps}>
        <Text selectable variant="caption" color="textMuted">
          {details}
        </Text>
      </ListRow>
    </>
  );
}

/** How to pay a confirmed order, by the methods that the operator has configured. */
export function PaymentCard({ order }) {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  const { clinicName, clinicAddress, clinicPhone, bankTransferDetails } =
    useSelector(selectAppConfig) ?? {};
  return (
    <Card title={t('shop.payment.title')}>
      <Row justify="space-between" wrap>
        <Quantity variant="title" value={formatYuan(order.total)} />
        <Pill
          tone="warning"
          icon="time"
          label={t('shop.payment.due', { time: formatInstant(t, order.paymentDueAt) })}
        />
      </Row>
      <Column>
        <PaymentMethod
          icon="business"
          title={t('shop.payment.clinic')}
          details={joinDetails([clinicName, clinicAddress])}
        />
        <PaymentMethod
          icon="card"
          title={t('shop.payment.transfer')}
          details={bankTransferDetails}
        />
      </Column>
      <Notice message={t('shop.payment.reference', { number: order.number })} />
      {clinicPhone ? (
        <Button
          isCompact
          variant="tinted"
          icon="call"
          label={t('shop.payment.call')}
          onPress={() => dialNumber(clinicPhone)}
        />
      ) : null}
    </Card>
  );
}
