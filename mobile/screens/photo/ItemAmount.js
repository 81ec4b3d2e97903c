import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Field } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { GRAMS_LIMITS } from '../../domain/foods/limits';
import {
  computeAmountCarbs,
  computeAmountGrams,
  hasKnownWeight,
} from '../../domain/foods/portions';
import { findHouseholdAmount, hasValidAmount, setItemAmount } from '../../domain/photoReview';
import { formatAmount } from '../../locales/foodFormatters';
import { useFoodPortions } from '../../store/foods/useFoodPortions';

const GRAMS_STEP = 10;
// With less room than this for the name, the stepper moves to its own line.
const MIN_NAME_WIDTH = 96;

function describePortion(t, language, amount, portions) {
  if (amount.portion) return formatAmount(t, language, amount);
  const householdAmount = amount.quantity && findHouseholdAmount(portions, amount.quantity);
  if (!householdAmount) return t('photo.item.portions');
  return t('photo.item.approximate', { amount: formatAmount(t, language, householdAmount) });
}

/** A food's name and carbs, which open its household portions, and a stepper for its weight. */
export function ItemAmount({ item, name, onChange, onPortionPress }) {
  const { food, amount } = item;
  const { t, i18n } = useTranslation();
  const { portions } = useFoodPortions(food);
  const flexBasis = MIN_NAME_WIDTH * useWindowDimensions().fontScale;
  const carbsG = hasValidAmount(item) ? computeAmountCarbs(food, amount) : '–';

  function handleGramsChange(quantity, errorMessage) {
    onChange(setItemAmount(item, { portion: null, quantity, errorMessage }));
  }

  return (
    <Field error={amount.errorMessage}>
      <Row wrap align="flex-start">
        <Touchable onPress={onPortionPress} style={[styles.name, { flexBasis }]}>
          <Text variant="bodyStrong">{name}</Text>
          <Row wrap style={styles.details}>
            <Text variant="label" color="carbs">
              {t('photo.item.carbs', { carbsG })}
            </Text>
            <Text variant="caption" color="primary" style={styles.portion}>
              {`${describePortion(t, i18n.language, amount, portions)}\u00A0`}
              <Icon name="chevron-down" size={12} color="primary" />
            </Text>
          </Row>
        </Touchable>
        {hasKnownWeight(food) && (
          <Stepper
            label={t('photo.item.weight', { name })}
            value={computeAmountGrams(amount)}
            step={GRAMS_STEP}
            limits={GRAMS_LIMITS}
            unit={t('common.units.grams')}
            onChange={handleGramsChange}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  details: { rowGap: 0, columnGap: SPACING.sm },
  portion: { flexShrink: 1 },
});
