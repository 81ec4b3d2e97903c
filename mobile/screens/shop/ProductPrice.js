import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../components/Layout';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { getMemberSavingFen, getUnitPriceFen } from '../../domain/shop/cart';
import { formatFen, formatYuan } from '../../domain/shop/money';

/** The price that this user pays, and the other price below it. */
export function ProductPrice({ product, isMember, variant = 'section' }) {
  const { t } = useTranslation();
  const hasSaving = getMemberSavingFen(product) > 0;
  const regularPrice = formatYuan(product.price);
  return (
    <Column>
      <Row align="baseline" wrap style={styles.row}>
        <Quantity variant={variant} value={formatFen(getUnitPriceFen(product, isMember))} />
        {hasSaving && isMember && (
          <Text
            variant="caption"
            color="textMuted"
            aria-label={t('shop.price.regular', { price: regularPrice })}
            style={styles.regularPrice}
          >
            {regularPrice}
          </Text>
        )}
      </Row>
      {hasSaving && (
        <Text variant="label" color="primary">
          {isMember
            ? t('shop.price.member')
            : t('shop.price.forMembers', { price: formatYuan(product.memberPrice) })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  regularPrice: { textDecorationLine: 'line-through' },
});
