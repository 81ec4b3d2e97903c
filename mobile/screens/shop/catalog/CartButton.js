import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BadgedHeaderButton } from '../../../components/BadgedHeaderButton';
import { computeSum } from '../../../domain/numbers';
import { useCart } from '../../../store/useCart';
import { formatBadgeCount } from '../../notifications/unreadCount';

/** Returns to the cart if it is already open, with its chosen address. */
export function openCart(navigation) {
  navigation.navigate('Cart', {}, { pop: true, merge: true });
}

export function CartButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = computeSum(useCart().items.map(({ qty }) => qty ?? 1));
  return (
    <BadgedHeaderButton
      icon="cart-outline"
      label={t('shop.cart.open', { count })}
      badgeText={formatBadgeCount(count)}
      onPress={() => openCart(navigation)}
    />
  );
}
