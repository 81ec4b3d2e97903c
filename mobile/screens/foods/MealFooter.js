import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { findMealLimitError } from '../../domain/foods/meals';
import { computeMealCarbs } from '../../domain/foods/portions';

/** The button that takes the meal to Add entry, and with `onReview` one that lists its foods. */
export function MealFooter({ mealItems, onReview, onConfirm }) {
  const { t } = useTranslation();
  const limitError = findMealLimitError(mealItems);
  return (
    <>
      <ErrorNotice error={limitError} />
      <Row align="stretch">
        {onReview && (
          <Button
            variant="tinted"
            icon="list"
            label={t('foods.meal.foodCount', { count: mealItems.length })}
            onPress={onReview}
          />
        )}
        <Button
          label={t('foods.meal.confirm', { carbsG: computeMealCarbs(mealItems) })}
          disabled={limitError !== null}
          onPress={onConfirm}
          style={styles.confirmButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  confirmButton: { flex: 1 },
});
