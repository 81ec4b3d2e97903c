import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LineProblem } from './LineProblem';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/toast';
import { Touchable } from '../../../components/Touchable';
import { formatFen } from '../../../domain/shop/money';
import { useCart } from '../../../store/useCart';
import { ProductPicture } from '../ProductPicture';
import { ProductPrice } from '../ProductPrice';
import { QuantityStepper } from '../QuantityStepper';

function ProductHeading({ product }) {
  return (
    <Row gap="md">
      <ProductPicture product={product} size={56} />
      <Column fill>
        <Text variant="small" color="textMuted">
          {product.brand}
        </Text>
        <Text variant="bodyStrong">{product.name}</Text>
      </Column>
    </Row>
  );
}

export function CartLine({ line, isMember }) {
  const { product, qty, unitPriceFen, previousUnitPriceFen } = line;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError, showSuccess } = useToast();
  const { addItem, removeItem } = useCart();

  async function removeLine() {
    await removeItem(product.id);
    showSuccess(t('shop.cart.removed'), {
      label: t('common.undo'),
      onPress: () => addItem({ product, qty }).catch(showError),
    });
  }

  return (
    <Card>
      <Row gap="xs" align="flex-start">
        <Column fill>
          {product.active ? (
            <Touchable onPress={() => navigation.navigate('Product', { productId: product.id })}>
              <ProductHeading product={product} />
            </Touchable>
          ) : (
            <ProductHeading product={product} />
          )}
        </Column>
        <IconButton
          icon="trash-outline"
          color="textMuted"
          label={t('shop.cart.remove', { name: product.name })}
          onPress={() => removeLine().catch(showError)}
        />
      </Row>
      <Row justify="space-between" wrap>
        <ProductPrice product={product} isMember={isMember} />
        {product.active && line.maxQty > 0 && <QuantityStepper line={line} />}
      </Row>
      {product.active && previousUnitPriceFen !== null && (
        <Notice
          tone="warning"
          icon="pricetag"
          message={t('shop.cart.priceChanged', {
            previousPrice: formatFen(previousUnitPriceFen),
            price: formatFen(unitPriceFen),
          })}
        />
      )}
      <LineProblem line={line} />
    </Card>
  );
}
