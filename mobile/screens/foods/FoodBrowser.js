import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryGrid } from './CategoryGrid';
import { SavedMealsSection } from './SavedMealsSection';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FoodList } from '../../components/foods/FoodList';
import { FoodRow } from '../../components/foods/FoodRow';
import { Row } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { canEditLog } from '../../domain/profiles';

const PREVIEW_ROW_COUNT = 4;

/** `collection` is recent, favourites, custom or a category. */
function listCollectionFoods(library, usage, collection) {
  if (collection === 'recent') return library.listFoods(usage.recentFoodIds);
  if (collection === 'favourites') return library.listFoods(usage.favouriteFoodIds);
  if (collection === 'custom') return library.customFoods;
  return library.listCategoryFoods(collection);
}

function CollectionPreview({ collection, library, usage, onPressFood, onOpen }) {
  const { t } = useTranslation();
  const foods = listCollectionFoods(library, usage, collection);
  if (foods.length === 0) return null;
  return (
    <>
      <SectionHeader title={t(`foods.collections.${collection}`)} />
      <ListCard>
        {foods.slice(0, PREVIEW_ROW_COUNT).map((food) => (
          <FoodRow key={food.id} food={food} usage={usage} onPress={onPressFood} />
        ))}
        {foods.length > PREVIEW_ROW_COUNT && (
          <Button
            isCompact
            variant="plain"
            label={t('foods.browse.showAll', { foodCount: foods.length })}
            onPress={() => onOpen(collection)}
          />
        )}
      </ListCard>
    </>
  );
}

/** What Food search shows before anything is typed. */
export function FoodBrowser({ library, usage, profile, onPressFood, onAddItems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [collection, setCollection] = useState(null);

  if (collection) {
    return (
      <FoodList
        foods={listCollectionFoods(library, usage, collection)}
        usage={usage}
        onPressFood={onPressFood}
        ListHeaderComponent={
          <Row justify="space-between" wrap>
            <SectionHeader title={t(`foods.collections.${collection}`)} />
            <Button
              isCompact
              variant="tinted"
              icon="grid"
              label={t('foods.browse.allCategories')}
              onPress={() => setCollection(null)}
            />
          </Row>
        }
        ListEmptyComponent={
          <EmptyState
            icon="restaurant"
            tone="carbs"
            title={t('foods.browse.emptyTitle')}
            message={t('foods.browse.emptyMessage')}
          >
            <Button
              icon="add"
              label={t('foods.custom.add')}
              onPress={() => navigation.navigate('CustomFood', {})}
            />
          </EmptyState>
        }
      />
    );
  }

  const previewProps = { library, usage, onPressFood, onOpen: setCollection };
  return (
    <ScrollBody>
      {!canEditLog(profile) && (
        <Notice icon="eye" message={t('foods.search.viewOnly', { name: profile.name })} />
      )}
      <CollectionPreview collection="recent" {...previewProps} />
      <CollectionPreview collection="favourites" {...previewProps} />
      {canEditLog(profile) && <SavedMealsSection library={library} onAddItems={onAddItems} />}
      <SectionHeader title={t('foods.browse.categories')} />
      <CategoryGrid onOpen={setCollection} />
      <Button
        isCompact
        variant="plain"
        icon="library"
        label={t('foods.sources.title')}
        onPress={() => navigation.navigate('FoodSources')}
      />
    </ScrollBody>
  );
}
