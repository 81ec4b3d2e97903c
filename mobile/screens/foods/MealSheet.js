import { useTranslation } from 'react-i18next';

import { CarbsRow } from './CarbsRow';
import { MealFooter } from './MealFooter';
import { SaveAsForm } from './SaveAsForm';
import { BottomSheet } from '../../components/BottomSheet';
import { ListCard } from '../../components/ListCard';
import { createSavedItems } from '../../domain/foods/meals';
import { formatGrams } from '../../locales/foodFormatters';
import { useSavedMeals } from '../../store/foods/useSavedMeals';

export function MealSheet({ library, mealItems, onChangeMeal, onPressFood, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const { savedMeals, saveMeal } = useSavedMeals();
  return (
    <BottomSheet
      title={t('foods.meal.title')}
      subtitle={t('foods.meal.subtitle')}
      footer={<MealFooter mealItems={mealItems} onConfirm={onConfirm} />}
      onDismiss={onDismiss}
    >
      <ListCard>
        {mealItems.map((item, itemIndex) => {
          const food = library.getFood(item.foodId);
          return (
            <CarbsRow
              key={itemIndex}
              title={item.name}
              subtitle={
                item.grams !== undefined &&
                t('foods.meal.weight', { weight: formatGrams(t, item.grams) })
              }
              carbsG={item.carbsG}
              onPress={food ? () => onPressFood(food, itemIndex) : undefined}
              onRemove={() => onChangeMeal(mealItems.filter((_, index) => index !== itemIndex))}
            />
          );
        })}
      </ListCard>
      <SaveAsForm
        actionLabel={t('foods.savedMeals.save')}
        label={t('foods.savedMeals.name')}
        placeholder={t('foods.savedMeals.placeholder')}
        existingNames={savedMeals.map((meal) => meal.name)}
        onSave={(name) => saveMeal({ name, items: createSavedItems(mealItems, library) })}
      />
    </BottomSheet>
  );
}
