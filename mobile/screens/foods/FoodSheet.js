import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { FoodHistory } from './FoodHistory';
import { NutrientSummary } from './NutrientSummary';
import { OwnPortionAction } from './OwnPortionAction';
import { ReverseCalculator } from './ReverseCalculator';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { PortionChooser } from '../../components/foods/PortionChooser';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useToast } from '../../components/toast';
import { isUnprepared } from '../../domain/foods/catalog';
import { convertItemToAmount, findMealLimitError } from '../../domain/foods/meals';
import { createDefaultAmount, createMealItem } from '../../domain/foods/portions';
import { canEditLog } from '../../domain/profiles';
import { formatFoodName, formatFoodSummary, formatRecipe } from '../../locales/foodFormatters';
import { toggleFavouriteFood } from '../../store/foods/favouriteThunks';
import { useFoodPortions } from '../../store/foods/useFoodPortions';

function FavouriteButton({ foodId, isFavourite }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showError } = useToast();
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color="carbs"
      label={isFavourite ? t('foods.favourite.remove') : t('foods.favourite.add')}
      onPress={() => dispatch(toggleFavouriteFood(foodId)).catch(showError)}
    />
  );
}

/** The portion calculator. It writes the food to `mealItems[itemIndex]`, which may be a new item. */
export function FoodSheet({
  food,
  profile,
  usage,
  mealItems,
  itemIndex,
  onChangeMeal,
  onEditFood,
  onDismiss,
}) {
  const { t, i18n } = useTranslation();
  const { portions } = useFoodPortions(food);
  const [chosenAmount, setAmount] = useState(null);
  const editedItem = mealItems[itemIndex];
  const amount =
    chosenAmount ??
    (editedItem ? convertItemToAmount(editedItem, food, portions) : createDefaultAmount(portions));
  const isValid = amount.quantity !== null;
  const name = formatFoodName(i18n.language, food);

  const newMealItems = [...mealItems];
  if (isValid) newMealItems[itemIndex] = createMealItem(food, amount, name);
  const limitError = findMealLimitError(newMealItems);

  return (
    <BottomSheet
      title={name}
      subtitle={formatFoodSummary(t, food)}
      actions={
        <FavouriteButton foodId={food.id} isFavourite={usage.favouriteFoodIds.includes(food.id)} />
      }
      footer={
        canEditLog(profile) && (
          <>
            <ErrorNotice error={limitError} />
            <Button
              label={editedItem ? t('foods.meal.update') : t('foods.meal.add')}
              disabled={!isValid || limitError !== null}
              onPress={() => onChangeMeal(newMealItems)}
            />
          </>
        )
      }
      onDismiss={onDismiss}
    >
      {isUnprepared(food) && (
        <Notice tone="warning" icon="warning" message={t(`foods.stateWarnings.${food.state}`)} />
      )}
      <PortionChooser food={food} amount={amount} onChange={setAmount} />
      <NutrientSummary food={food} amount={amount} />
      <FoodHistory foodId={food.id} profile={profile} pastMeals={usage.pastMeals} />
      <ReverseCalculator food={food} portion={amount.portion} onUseAmount={setAmount} />
      <OwnPortionAction food={food} amount={amount} onChange={setAmount} />
      {food.recipe?.length > 0 && (
        <Notice icon="reader" message={formatRecipe(t, i18n.language, food.recipe)} />
      )}
      {food.custom && !editedItem && (
        <Button
          isCompact
          variant="tinted"
          icon="create-outline"
          label={t('foods.custom.edit')}
          onPress={onEditFood}
        />
      )}
    </BottomSheet>
  );
}
