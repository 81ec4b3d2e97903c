import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CartButton, openCart } from './CartButton';
import { ProductSkeleton } from './ProductCard';
import { StockPill } from './StockPill';
import { useGetProductQuery } from '../../../api/shopApi';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { useSubmit } from '../../../components/form/useSubmit';
import { Header } from '../../../components/Header';
import { Column, Row } from '../../../components/Layout';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { priceCart } from '../../../domain/shop/cart';
import { useServices } from '../../../store/dependencies';
import { useCart } from '../../../store/useCart';
import { LineProblem } from '../cart/LineProblem';
import { useMembershipStatus } from '../membership/useMembershipStatus';
import { ProductPicture } from '../ProductPicture';
import { ProductPrice } from '../ProductPrice';
import { QuantityStepper } from '../QuantityStepper';

const MEDICAL_DEVICE_CATEGORIES = ['cgm', 'meter', 'lancetInjection', 'pump'];

function ProductDetails({ product }) {
  const { t } = useTranslation();
  const isMember = useMembershipStatus() === 'active';
  const delivery = product.requiresShipping ? 'shipped' : product.category;
  return (
    <>
      <ProductPicture product={product} style={!product.imagePath && styles.artwork} />
      <Card>
        <Column>
          <Text variant="label" color="textMuted">
            {product.brand}
          </Text>
          <Text variant="header" role="heading">
            {product.name}
          </Text>
        </Column>
        <Row justify="space-between" wrap>
          <ProductPrice product={product} isMember={isMember} variant="title" />
          <StockPill stock={product.stock} />
        </Row>
      </Card>
      <Card title={t('shop.product.about')}>
        <Text>{product.description}</Text>
      </Card>
      <ListCard>
        <ListRow
          icon={product.requiresShipping ? 'cube' : 'phone-portrait'}
          title={t(`shop.product.delivery.${delivery}`)}
          subtitle={t('shop.product.limit', { count: product.maxQuantity })}
        />
        <ListRow
          icon="wallet"
          title={t('shop.payLater.title')}
          subtitle={t('shop.payLater.message')}
        />
      </ListCard>
      {MEDICAL_DEVICE_CATEGORIES.includes(product.category) && (
        <Notice message={t('shop.product.deviceNotice')} />
      )}
    </>
  );
}

function ProductFooter({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { items, addItem } = useCart();
  const cartItem = items.find((item) => item.product.id === product.id);

  const [addToCart, submitState] = useSubmit(async () => {
    await addItem({ product, qty: 1 });
    haptics.notifySuccess();
  });

  if (product.stock === 0)
    return <Button disabled tone="neutral" label={t('shop.stock.soldOut')} />;
  if (!cartItem) {
    return (
      <SubmitFooter
        icon="cart"
        label={t('shop.product.add')}
        state={submitState}
        onPress={addToCart}
      />
    );
  }
  const [line] = priceCart([{ product, qty: cartItem.qty }]).lines;
  return (
    <>
      <LineProblem line={line} />
      <Row gap="md">
        <QuantityStepper line={line} />
        <Column fill>
          <Button label={t('shop.product.viewCart')} onPress={() => openCart(navigation)} />
        </Column>
      </Row>
    </>
  );
}

export function ProductScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetProductQuery(route.params.productId);
  const product = query.currentData;
  return (
    <Screen
      header={
        <Header
          title={t('shop.title')}
          subtitle={product && t(`shop.categories.${product.category}`)}
          actions={<CartButton />}
        />
      }
      footer={product && <ProductFooter product={product} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<ProductSkeleton pictureHeight={240} />}>
          {() => <ProductDetails product={product} />}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: { aspectRatio: 3 / 2 },
});
