import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CartFooter } from './CartFooter';
import { CartLine } from './CartLine';
import { useCheckout } from './useCheckout';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeader } from '../../../components/SectionHeader';
import { ListSkeleton } from '../../../components/Skeleton';
import { formatFen } from '../../../domain/shop/money';
import { useCart } from '../../../store/useCart';
import { AddressRow } from '../addresses/AddressRow';
import { BrowseShopButton } from '../BrowseShopButton';
import { MembershipBanner } from '../membership/MembershipBanner';
import { Totals } from '../Totals';

function CartSummary({ pricedCart: { isMember, totalFen, memberSavingFen }, address }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <Totals totalFen={totalFen} memberSavingFen={isMember ? memberSavingFen : 0} />
      </Card>
      {!isMember && memberSavingFen > 0 && (
        <MembershipBanner
          title={t('shop.cart.membersSave', { amount: formatFen(memberSavingFen) })}
          subtitle={t('shop.banner.none.subtitle')}
        />
      )}
      {address && (
        <>
          <SectionHeader title={t('shop.addresses.deliverTo')} />
          <ListCard>
            <AddressRow
              address={address}
              onPress={() => navigation.navigate('Addresses', { cartAddressId: address.id })}
            />
          </ListCard>
        </>
      )}
      <Notice icon="wallet" message={t('shop.payLater.message')} />
    </>
  );
}

function FilledCartScreen({ addressId }) {
  const { t } = useTranslation();
  const checkout = useCheckout(addressId);
  const { pricedCart, quoteQuery, address } = checkout;
  const { lines, isMember } = pricedCart;
  return (
    <Screen
      header={
        <Header
          title={t('shop.cart.title')}
          subtitle={t('shop.cart.productCount', { count: lines.length })}
        />
      }
      footer={<CartFooter checkout={checkout} />}
    >
      <ScrollBody onRefresh={quoteQuery.refetch}>
        {quoteQuery.isLoading ? (
          <ListSkeleton rowCount={lines.length} />
        ) : (
          lines.map((line) => <CartLine key={line.product.id} line={line} isMember={isMember} />)
        )}
        {quoteQuery.data && <CartSummary pricedCart={pricedCart} address={address} />}
      </ScrollBody>
    </Screen>
  );
}

export function CartScreen({ route }) {
  const { t } = useTranslation();
  const { query, items } = useCart();
  if (items.length > 0) return <FilledCartScreen addressId={route.params?.addressId} />;
  return (
    <Screen header={<Header title={t('shop.cart.title')} />}>
      <ScrollBody>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="cart"
              title={t('shop.cart.emptyTitle')}
              message={t('shop.cart.emptyMessage')}
            >
              <BrowseShopButton />
            </EmptyState>
          )}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
}
