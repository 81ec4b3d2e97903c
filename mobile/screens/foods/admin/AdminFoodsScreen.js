import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FoodList } from '../../../components/foods/FoodList';
import { FoodResults } from '../../../components/foods/FoodResults';
import { LibraryState } from '../../../components/foods/LibraryState';
import { Header, HeaderButton } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SectionHeader } from '../../../components/SectionHeader';
import { syncFoods } from '../../../store/foods/foodSyncThunks';
import { useFoodLibrary } from '../../../store/foods/useFoodLibrary';

export function AdminFoodsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const libraryQuery = useFoodLibrary();
  const [query, setQuery] = useState('');

  const openFood = (food) => navigation.navigate('AdminFood', { foodId: food.id });
  const addFoodProps = {
    icon: 'add',
    label: t('foods.admin.add'),
    onPress: () => navigation.navigate('AdminFood', {}),
  };
  return (
    <Screen
      header={
        <Header
          title={t('foods.admin.title')}
          subtitle={t('foods.admin.subtitle')}
          actions={<HeaderButton {...addFoodProps} />}
        >
          <SearchField label={t('foods.search.label')} value={query} onChangeText={setQuery} />
        </Header>
      }
    >
      <LibraryState query={libraryQuery}>
        {(library) =>
          query.trim() ? (
            <FoodResults
              library={library}
              query={query}
              emptyAction={<Button {...addFoodProps} />}
              onPressFood={openFood}
            />
          ) : (
            <FoodList
              foods={library.changedFoods}
              onPressFood={openFood}
              onRefresh={() => dispatch(syncFoods())}
              ListHeaderComponent={
                library.changedFoods.length > 0 ? (
                  <SectionHeader title={t('foods.admin.changed')} />
                ) : null
              }
              ListEmptyComponent={
                <EmptyState
                  icon="restaurant"
                  tone="carbs"
                  title={t('foods.admin.emptyTitle')}
                  message={t('foods.admin.emptyMessage')}
                >
                  <Button {...addFoodProps} />
                </EmptyState>
              }
            />
          )
        }
      </LibraryState>
    </Screen>
  );
}
