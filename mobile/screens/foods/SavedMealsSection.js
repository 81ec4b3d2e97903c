import { useTranslation } from 'react-i18next';

import { CarbsRow } from './CarbsRow';
import { ListCard } from '../../components/ListCard';
import { SectionHeader } from '../../components/SectionHeader';
import { useToast } from '../../components/toast';
import { restoreSavedItems } from '../../domain/foods/meals';
import { computeMealCarbs } from '../../domain/foods/portions';
import { useSavedMeals } from '../../store/foods/useSavedMeals';

export function SavedMealsSection({ library, onAddItems }) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const { savedMeals, saveMeal, removeMeal } = useSavedMeals();

  async function deleteMeal(meal) {
    await removeMeal(meal);
    showSuccess(t('foods.savedMeals.deleted'), {
      label: t('common.undo'),
      onPress: () => saveMeal(meal).catch(showError),
    });
  }

  if (savedMeals.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('foods.savedMeals.title')} />
      <ListCard>
        {savedMeals.map((meal) => {
          const items = restoreSavedItems(meal.items, library);
          return (
            <CarbsRow
              key={meal.name}
              icon="bookmark"
              title={meal.name}
              subtitle={items.map((item) => item.name).join(' + ')}
              carbsG={computeMealCarbs(items)}
              onPress={() => onAddItems(items)}
              onRemove={() => deleteMeal(meal).catch(showError)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
