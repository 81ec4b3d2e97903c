import { useTranslation } from 'react-i18next';

import { Column, Row } from '../../components/Layout';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { formatFen } from '../../domain/shop/money';

function AmountRow({ label, amount, color, isTotal }) {
  return (
    <Row accessible aria-label={`${label} ${amount}`} justify="space-between" wrap>
      <Text variant={isTotal ? 'section' : 'body'} color={color}>
        {label}
      </Text>
      <Quantity variant={isTotal ? 'header' : 'bodyStrong'} color={color} value={amount} />
    </Row>
  );
}

/** The total of a cart or an order. `memberSavingFen` is already deducted from `totalFen`. */
export function Totals({ totalFen, memberSavingFen }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {memberSavingFen > 0 && (
        <>
          <AmountRow
            color="textMuted"
            label={t('shop.totals.regular')}
            amount={formatFen(totalFen + memberSavingFen)}
          />
          <AmountRow
            color="primary"
            label={t('shop.totals.memberSaving')}
            amount={`−${formatFen(memberSavingFen)}`}
          />
        </>
      )}
      <AmountRow isTotal label={t('shop.totals.total')} amount={formatFen(totalFen)} />
    </Column>
  );
}
