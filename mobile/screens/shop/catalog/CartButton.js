import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderButton } from '../../../components/Header';
import { Text } from '../../../components/Text';
import { BRAND_COLORS } from '../../../constants/colors';
import { RADIUS, SPACING } from '../../../constants/theme';
import { computeSum } from '../../../domain/numbers';
import { useCart } from '../../../store/useCart';

/** Returns to the cart if it is already open, with its chosen address. */
export function openCart(navigation) {
  navigation.navigate('Cart', {}, { pop: true, merge: true });
}

export function CartButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = computeSum(useCart().items.map(({ qty }) => qty ?? 1));
  return (
    <View>
      <HeaderButton
        icon="cart-outline"
        label={t('shop.cart.open', { count })}
        onPress={() => openCart(navigation)}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="small" color="header" maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: BRAND_COLORS.island,
    pointerEvents: 'none',
  },
});
