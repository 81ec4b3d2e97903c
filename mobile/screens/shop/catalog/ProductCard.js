import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { LOW_STOCK_COUNT, StockPill } from './StockPill';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { SkeletonBlock, SkeletonCard } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { ProductPicture } from '../ProductPicture';
import { ProductPrice } from '../ProductPrice';

/** One of the two cards in a row of the shop's grid. */
export function ProductCard({ product, isMember }) {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('Product', { productId: product.id })}
      style={[styles.column, styles.card]}
    >
      <ProductPicture product={product} />
      <Column fill gap="xs" justify="space-between" style={styles.details}>
        <Column>
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {product.brand}
          </Text>
          <Text variant="bodyStrong" numberOfLines={3}>
            {product.name}
          </Text>
        </Column>
        <ProductPrice product={product} isMember={isMember} />
      </Column>
      {product.stock <= LOW_STOCK_COUNT && <StockPill stock={product.stock} style={styles.stock} />}
    </Card>
  );
}

export function ProductSkeleton({ pictureHeight }) {
  return (
    <SkeletonCard>
      <SkeletonBlock height={pictureHeight} />
      <SkeletonBlock width="85%" />
      <SkeletonBlock width="45%" height={20} />
    </SkeletonCard>
  );
}

export function ProductRowSkeleton() {
  return (
    <Row justify="space-between">
      {[0, 1].map((index) => (
        <View key={index} style={styles.column}>
          <ProductSkeleton pictureHeight={140} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { width: '48.4%' },
  card: { gap: SPACING.sm, padding: SPACING.xs },
  details: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  stock: { position: 'absolute', top: 10, left: 10 },
});
