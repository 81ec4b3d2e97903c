import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CartButton } from './CartButton';
import { CategoryPicker } from './CategoryPicker';
import { NoProductsState } from './NoProductsState';
import { ProductCard, ProductRowSkeleton } from './ProductCard';
import { useListProductsInfiniteQuery } from '../../../api/shopApi';
import { Button } from '../../../components/Button';
import { Header, HeaderButton } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { PagedListBody } from '../../../components/PagedListBody';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SectionHeader } from '../../../components/SectionHeader';
import { MembershipBanner } from '../membership/MembershipBanner';
import { useMembershipStatus } from '../membership/useMembershipStatus';
import { useProductFilter } from '../useProductFilter';

function BrowseHeader({ membershipStatus, category, onChangeCategory }) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <CategoryPicker value={category} onChange={onChangeCategory} />
      <MembershipBanner
        title={t(`shop.banner.${membershipStatus}.title`)}
        subtitle={t(`shop.banner.${membershipStatus}.subtitle`)}
      />
      <SectionHeader title={t(`shop.categories.${category ?? 'all'}`)} />
    </Column>
  );
}

export function ShopScreen({ navigation }) {
  const { t } = useTranslation();
  const { filter, searchText, setSearchText, setCategory } = useProductFilter();
  const query = useListProductsInfiniteQuery(filter);
  const membershipStatus = useMembershipStatus();

  function clearFilter() {
    setSearchText('');
    setCategory(null);
  }

  return (
    <Screen
      header={
        <Header
          title={t('shop.title')}
          actions={
            <>
              <HeaderButton
                icon="receipt-outline"
                label={t('shop.orders.title')}
                onPress={() => navigation.navigate('Orders')}
              />
              <CartButton />
            </>
          }
        >
          <SearchField label={t('shop.search')} value={searchText} onChangeText={setSearchText} />
        </Header>
      }
    >
      <PagedListBody
        query={query}
        numColumns={2}
        columnWrapperStyle={styles.row}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <ProductCard product={item} isMember={membershipStatus === 'active'} />
        )}
        ListHeaderComponent={
          filter.search ? null : (
            <BrowseHeader
              membershipStatus={membershipStatus}
              category={filter.category}
              onChangeCategory={setCategory}
            />
          )
        }
        skeleton={<ProductRowSkeleton />}
        emptyState={
          <NoProductsState search={filter.search}>
            {filter.search || filter.category ? (
              <Button variant="tinted" label={t('shop.showAll')} onPress={clearFilter} />
            ) : null}
          </NoProductsState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
