import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodBrowser } from './FoodBrowser';
import { FoodSheet } from './FoodSheet';
import { MealFooter } from './MealFooter';
import { MealSheet } from './MealSheet';
import { Button } from '../../components/Button';
import { FoodResults } from '../../components/foods/FoodResults';
import { LibraryState } from '../../components/foods/LibraryState';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Header, HeaderButton } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { computeMealCarbs } from '../../domain/foods/portions';
import { useFoodLibrary } from '../../store/foods/useFoodLibrary';
import { useFoodUsage } from '../../store/foods/useFoodUsage';
import { useProfile } from '../../store/profileHooks';

export function FoodSearchScreen({ navigation, route }) {
  const { profileId, mealItems: initialMealItems, selection } = route.params;
  const { t } = useTranslation();
  const profile = useProfile(profileId);
  const libraryQuery = useFoodLibrary();
  const usage = useFoodUsage(profileId);
  const [query, setQuery] = useState('');
  const [mealItems, setMealItems] = useState(initialMealItems ?? []);
  const [isMealOpen, setIsMealOpen] = useState(false);
  const hasMeal = mealItems.length > 0;
  const markSaved = useDiscardGuard(hasMeal && mealItems !== initialMealItems);
  const library = libraryQuery.currentData;
  const selectedFood = selection && library?.getFood(selection.foodId);

  function openFood(food, itemIndex) {
    navigation.setParams({ selection: { foodId: food.id, itemIndex } });
  }

  function closeFood() {
    navigation.setParams({ selection: undefined });
  }

  function changeMeal(newMealItems) {
    setMealItems(newMealItems);
    setIsMealOpen(isMealOpen && newMealItems.length > 0);
    setQuery('');
    closeFood();
  }

  function addSavedItems(items) {
    setMealItems([...mealItems, ...items]);
    setIsMealOpen(true);
  }

  function confirmMeal() {
    const meal = { carbsG: computeMealCarbs(mealItems), mealItems, source: 'manual' };
    markSaved();
    navigation.popTo('AddEntry', { profileId, meal }, { merge: true });
  }

  function openCustomFood(params) {
    closeFood();
    navigation.navigate('CustomFood', params);
  }

  const addCustomFoodProps = {
    icon: 'add',
    label: t('foods.custom.add'),
    onPress: () => openCustomFood({ name: query.trim() }),
  };
  return (
    <Screen
      header={
        <Header
          title={t('foods.search.title')}
          subtitle={t('foods.search.subtitle', { name: profile.name })}
          actions={<HeaderButton {...addCustomFoodProps} />}
        >
          <SearchField label={t('foods.search.label')} value={query} onChangeText={setQuery} />
        </Header>
      }
      footer={
        hasMeal && (
          <MealFooter
            mealItems={mealItems}
            onReview={() => setIsMealOpen(true)}
            onConfirm={confirmMeal}
          />
        )
      }
    >
      <LibraryState query={libraryQuery}>
        {() =>
          query.trim() ? (
            <FoodResults
              library={library}
              query={query}
              usage={usage}
              emptyAction={<Button {...addCustomFoodProps} />}
              onPressFood={openFood}
            />
          ) : (
            <FoodBrowser
              library={library}
              usage={usage}
              profile={profile}
              onPressFood={openFood}
              onAddItems={addSavedItems}
            />
          )
        }
      </LibraryState>
      {selectedFood && (
        <FoodSheet
          food={selectedFood}
          profile={profile}
          usage={usage}
          mealItems={mealItems}
          itemIndex={selection.itemIndex ?? mealItems.length}
          onChangeMeal={changeMeal}
          onEditFood={() => openCustomFood({ foodId: selectedFood.id })}
          onDismiss={closeFood}
        />
      )}
      {isMealOpen && library && !selectedFood && (
        <MealSheet
          library={library}
          mealItems={mealItems}
          onChangeMeal={changeMeal}
          onPressFood={openFood}
          onConfirm={confirmMeal}
          onDismiss={() => setIsMealOpen(false)}
        />
      )}
    </Screen>
  );
}
