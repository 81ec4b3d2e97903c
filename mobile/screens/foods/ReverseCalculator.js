import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Field } from '../../components/form/Field';
import { Column, Row } from '../../components/Layout';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { computeAmountForCarbs, hasCarbs } from '../../domain/foods/portions';
import { roundToDecimals } from '../../domain/numbers';
import { formatAmount } from '../../locales/foodFormatters';

const DEFAULT_TARGET = { carbsG: 15, errorMessage: null };
const TARGET_LIMITS = { min: 1, max: 200, decimalCount: 1 };
const TARGET_STEP_G = 5;

function Answer({ amount, portion, onUseAmount }) {
  const { t, i18n } = useTranslation();
  if (amount === null) {
    return (
      <Text variant="caption" color="textMuted">
        {t('foods.reverse.outOfRange')}
      </Text>
    );
  }
  const amountText = formatAmount(t, i18n.language, amount);
  const portionQuantity = portion?.grams ? roundToDecimals(amount.quantity / portion.grams, 1) : 0;
  return (
    <Row>
      <Column fill aria-live="polite">
        <Text variant="section" color="carbs">
          {amount.portion ? amountText : t('foods.reverse.answer', { amount: amountText })}
        </Text>
        {portionQuantity > 0 && (
          <Text variant="caption" color="textMuted">
            {t('foods.approximate', {
              weight: formatAmount(t, i18n.language, { portion, quantity: portionQuantity }),
            })}
          </Text>
        )}
      </Column>
      <Button
        isCompact
        variant="plain"
        label={t('foods.reverse.use')}
        onPress={() => onUseAmount(amount)}
      />
    </Row>
  );
}

/** Answers "how much gives 15 g?" in grams and in `portion`, which may be null. */
export function ReverseCalculator({ food, portion, onUseAmount }) {
  const { t } = useTranslation();
  const [{ carbsG, errorMessage }, setTarget] = useState(DEFAULT_TARGET);
  if (!hasCarbs(food)) return null;
  return (
    <>
      <Divider />
      <Field error={errorMessage}>
        <Row>
          <Text variant="bodyStrong" style={styles.question}>
            {t('foods.reverse.question', { carbsG: carbsG ?? '…' })}
          </Text>
          <Stepper
            label={t('foods.reverse.target')}
            value={carbsG}
            step={TARGET_STEP_G}
            limits={TARGET_LIMITS}
            unit={t('common.units.grams')}
            onChange={(value, message) => setTarget({ carbsG: value, errorMessage: message })}
          />
        </Row>
        {carbsG !== null && (
          <Answer
            amount={computeAmountForCarbs(food, carbsG)}
            portion={portion}
            onUseAmount={onUseAmount}
          />
        )}
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1 },
});
