import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListCatalogProductsInfiniteQuery } from '../../../api/shopApi';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { Header, HeaderButton } from '../../../components/Header';
import { Row } from '../../../components/Layout';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { PagedListBody } from '../../../components/PagedListBody';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SPACING } from '../../../constants/theme';
import { PRODUCT_CATEGORIES } from '../../../domain/shop/limits';
import { formatYuan } from '../../../domain/shop/money';
import { joinDetails } from '../../../locales/formatters';
import { NoProductsState } from '../catalog/NoProductsState';
import { StockPill } from '../catalog/StockPill';
import { ProductPicture } from '../ProductPicture';
import { useProductFilter } from '../useProductFilter';

function CatalogItem({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<ProductPicture product={product} size={64} />}
        title={product.name}
        subtitle={joinDetails([
          formatYuan(product.price),
          t('shop.price.forMembers', { price: formatYuan(product.memberPrice) }),
        ])}
        onPress={() => navigation.navigate('AdminProduct', { productId: product.id })}
      >
        <Row gap="xs" wrap style={styles.pills}>
          <StockPill stock={product.stock} />
          {!product.active && (
            <Pill tone="neutral" icon="eye-off" label={t('shop.catalog.hidden')} />
          )}
        </Row>
      </ListRow>
    </ListCard>
  );
}

export function AdminCatalogScreen({ navigation }) {
  const { t } = useTranslation();
  const { filter, searchText, setSearchText, setCategory } = useProductFilter();
  const query = useListCatalogProductsInfiniteQuery(filter);

  const addProductProps = {
    icon: 'add',
    label: t('shop.catalog.add'),
    onPress: () => navigation.navigate('AdminProduct', {}),
  };
  const categoryOptions = [null, ...PRODUCT_CATEGORIES].map((value) => ({
    value,
    label: t(`shop.categoryTiles.${value ?? 'all'}`),
  }));
  return (
    <Screen
      header={
        <Header title={t('shop.catalog.title')} actions={<HeaderButton {...addProductProps} />}>
          <SearchField label={t('shop.search')} value={searchText} onChangeText={setSearchText} />
        </Header>
      }
    >
      <PagedListBody
        query={query}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => <CatalogItem product={item} />}
        ListHeaderComponent={
          filter.search ? null : (
            <ChipGroup
              isScrollable
              label={t('shop.editor.category')}
              options={categoryOptions}
              value={filter.category}
              onChange={setCategory}
            />
          )
        }
        emptyState={
          <NoProductsState search={filter.search}>
            <Button {...addProductProps} />
          </NoProductsState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: SPACING.xs },
});
