import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { Notice } from '../../../components/Notice';
import { formatFen } from '../../../domain/shop/money';

function ReloadFooter({ query, label }) {
  return (
    <SubmitFooter
      variant="tinted"
      icon="refresh"
      label={label}
      state={{ error: query.error, isSubmitting: query.isFetching }}
      onPress={() => query.refetch()}
    />
  );
}

/** The next step towards the order request. `checkout` is from useCheckout. */
export function CartFooter({ checkout }) {
  const { pricedCart, quoteQuery, addressesQuery, address, requestOrder, submitState } = checkout;
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!quoteQuery.data)
    return <ReloadFooter query={quoteQuery} label={t('shop.cart.checkPrices')} />;
  const { existingOrder } = quoteQuery.data;
  if (existingOrder) {
    return (
      <>
        <Notice
          tone="success"
          icon="checkmark-circle"
          message={t('shop.cart.alreadyOrdered', { number: existingOrder.number })}
        />
        <Button label={t('shop.cart.viewOrder')} onPress={requestOrder} />
      </>
    );
  }
  if (pricedCart.hasProblem) {
    return (
      <>
        <Notice message={t('shop.cart.hasProblem')} />
        <Button disabled label={t('shop.cart.request')} />
      </>
    );
  }
  if (addressesQuery.isError)
    return <ReloadFooter query={addressesQuery} label={t('common.retry')} />;
  if (pricedCart.requiresShipping && !address) {
    return (
      <Button
        icon="location"
        label={t('shop.cart.addAddress')}
        isLoading={addressesQuery.isFetching}
        onPress={() => navigation.navigate('Address', { isForCart: true })}
      />
    );
  }
  return (
    <SubmitFooter
      label={`${t('shop.cart.request')} · ${formatFen(pricedCart.totalFen)}`}
      // Until a new address is in the list, the order would go to the previous one.
      disabled={addressesQuery.isFetching}
      state={submitState}
      onPress={requestOrder}
    />
  );
}
