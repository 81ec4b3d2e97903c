import { useTranslation } from 'react-i18next';

import { SaveAsForm } from './SaveAsForm';
import { Button } from '../../components/Button';
import { useToast } from '../../components/toast';
import { computeAmountGrams, hasKnownWeight } from '../../domain/foods/portions';
import { formatGrams } from '../../locales/foodFormatters';
import { useFoodPortions } from '../../store/foods/useFoodPortions';

/** Saves `amount` as the user's own portion, or removes the own portion that is chosen. */
export function OwnPortionAction({ food, amount, onChange }) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const { portions, saveOwnPortion, removeOwnPortion } = useFoodPortions(food);
  const grams = computeAmountGrams(amount);

  async function savePortion(name) {
    const portion = { foodId: food.id, name, grams };
    await saveOwnPortion(portion);
    onChange({ portion, quantity: 1 });
  }

  async function removePortion(portion) {
    await removeOwnPortion(portion);
    onChange({ portion: null, quantity: grams });
    showSuccess(t('foods.ownPortion.removed'), {
      label: t('common.undo'),
      onPress: () => saveOwnPortion(portion).catch(showError),
    });
  }

  if (!hasKnownWeight(food)) return null;
  if (amount.portion?.foodId) {
    return (
      <Button
        isCompact
        variant="plain"
        tone="neutral"
        icon="trash-outline"
        label={t('foods.remove', { name: amount.portion.name })}
        onPress={() => removePortion(amount.portion).catch(showError)}
      />
    );
  }
  const isValid = amount.quantity !== null;
  const weight = isValid ? formatGrams(t, grams) : t('foods.grams', { grams: '–' });
  return (
    <SaveAsForm
      actionLabel={
        isValid ? t('foods.ownPortion.save', { weight }) : t('foods.ownPortion.saveWithoutAmount')
      }
      label={t('foods.ownPortion.name', { weight })}
      placeholder={t('foods.ownPortion.placeholder')}
      existingNames={portions.map((portion) => portion.name)}
      disabled={!isValid}
      onSave={savePortion}
    />
  );
}
