import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { Row } from '../../components/Layout';
import { Stepper } from '../../components/Stepper';
import { RADIUS, SPACING } from '../../constants/theme';
import { GRAMS_LIMITS } from '../../domain/foods/limits';
import { computeAmountGrams, hasKnownWeight } from '../../domain/foods/portions';
import { requiresPortionCheck, setItemAmount } from '../../domain/photoReview';

const GRAMS_STEP = 10;

/** A stepper for the food's weight, and the checkbox that accepts it unchanged. */
export function ItemPortion({ item, name, onChange }) {
  const { food, amount, isChecked } = item;
  const { t } = useTranslation();

  function handleGramsChange(quantity, errorMessage) {
    onChange(setItemAmount(item, { portion: null, quantity, errorMessage }));
  }

  return (
    <Field error={amount.errorMessage}>
      <Row wrap align="stretch">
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
        {requiresPortionCheck(item) && (
          <Button
            isCompact
            role="checkbox"
            aria-checked={isChecked}
            aria-label={t('photo.item.checkLabel', { name })}
            variant="tinted"
            tone={isChecked ? 'success' : 'warning'}
            icon={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            label={isChecked ? t('photo.item.checked') : t('photo.item.check')}
            onPress={() => onChange({ ...item, isChecked: !isChecked })}
            style={styles.checkbox}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // A fixed basis keeps the button on the same line when its label changes.
  checkbox: {
    flexBasis: 96,
    flexGrow: 1,
    paddingVertical: 0,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.full,
  },
});
