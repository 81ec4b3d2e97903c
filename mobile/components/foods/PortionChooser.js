import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { GRAMS_LIMITS } from '../../domain/foods/limits';
import {
  computeAmountCarbs,
  computeAmountGrams,
  createDefaultAmount,
  hasKnownWeight,
  PORTION_QUANTITY_LIMITS,
  PORTION_QUANTITY_STEP,
} from '../../domain/foods/portions';
import { formatAmount, formatGrams, formatPortion } from '../../locales/foodFormatters';
import { joinDetails } from '../../locales/formatters';
import { useFoodPortions } from '../../store/foods/useFoodPortions';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { Field } from '../form/Field';
import { Column, Row } from '../Layout';
import { Quantity } from '../Quantity';
import { Stepper } from '../Stepper';

const GRAMS_STEP = 10;

function describeAmount(t, language, amount) {
  const hasPortionWeight = amount.portion?.grams !== undefined;
  return joinDetails([
    formatAmount(t, language, amount),
    hasPortionWeight && formatGrams(t, computeAmountGrams(amount)),
  ]);
}

/**
 * Chooses an `amount` of `food` (see domain/foods/portions.js) in the user's own portions, household
 * portions or grams, and shows its carbs. `amount.quantity` is null while the typed text is invalid.
 */
export function PortionChooser({ food, amount, onChange }) {
  const { t, i18n } = useTranslation();
  const { portions } = useFoodPortions(food);
  const choices = hasKnownWeight(food) ? [...portions, null] : portions;
  const formatChoice = (portion) =>
    portion ? formatPortion(t, i18n.language, portion) : t('foods.portion.grams');
  const labels = choices.map(formatChoice);
  const isValid = amount.quantity !== null;

  function handleChoice(index) {
    const portion = choices[index];
    if (portion) onChange({ portion, quantity: 1 });
    else if (isValid) onChange({ portion, quantity: computeAmountGrams(amount) });
    else onChange(createDefaultAmount([]));
  }

  const stepperProps = amount.portion
    ? {
        label: t('foods.portion.count'),
        step: PORTION_QUANTITY_STEP,
        limits: PORTION_QUANTITY_LIMITS,
      }
    : {
        label: t('foods.portion.weight'),
        step: GRAMS_STEP,
        limits: GRAMS_LIMITS,
        unit: t('common.units.grams'),
      };
  return (
    <Column gap="sm">
      <ChipGroup
        label={t('foods.portion.label')}
        options={labels.map((label, index) => ({ value: index, label }))}
        value={labels.indexOf(formatChoice(amount.portion))}
        onChange={handleChoice}
      />
      <Card tone="carbs" style={styles.card}>
        <Field
          error={amount.errorMessage}
          hint={isValid && amount.portion && describeAmount(t, i18n.language, amount)}
        >
          <Row justify="space-between" wrap aria-live="polite">
            <Quantity
              variant="display"
              color="carbs"
              value={isValid ? String(computeAmountCarbs(food, amount)) : '–'}
              unit={t('foods.carbsUnit')}
            />
            <Stepper
              {...stepperProps}
              background="surface"
              value={amount.quantity}
              onChange={(quantity, errorMessage) => onChange({ ...amount, quantity, errorMessage })}
            />
          </Row>
        </Field>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});
