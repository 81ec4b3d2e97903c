import { useTranslation } from 'react-i18next';

import { OrderCard } from './OrderCard';
import { useListOrdersInfiniteQuery } from '../../../api/shopApi';
import { EmptyState } from '../../../components/EmptyState';
import { Header, HeaderButton } from '../../../components/Header';
import { PagedListBody } from '../../../components/PagedListBody';
import { Screen } from '../../../components/Screen';
import { BrowseShopButton } from '../BrowseShopButton';

export function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useListOrdersInfiniteQuery();
  return (
    <Screen
      header={
        <Header
          title={t('shop.orders.title')}
          actions={
            <HeaderButton
              icon="location-outline"
              label={t('shop.addresses.title')}
              onPress={() => navigation.navigate('Addresses')}
            />
          }
        />
      }
    >
      <PagedListBody
        query={query}
        renderItem={({ item }) => <OrderCard order={item} />}
        emptyState={
          <EmptyState
            icon="receipt"
            title={t('shop.orders.emptyTitle')}
            message={t('shop.orders.emptyMessage')}
          >
            <BrowseShopButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
