import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/form/Field';
import { Row } from '../../components/Layout';
import { Quantity } from '../../components/Quantity';
import { Stepper } from '../../components/Stepper';
import { GRAMS_LIMITS } from '../../domain/foods/limits';
import { PORTION_QUANTITY_LIMITS, PORTION_QUANTITY_STEP } from '../../domain/foods/portions';
import { listAmountUnits } from '../../domain/nutritionLabels';

const SIZE_STEP = 10;

function AmountStepper({ amount: { unit, quantity }, onChange }) {
  const { t } = useTranslation();
  const unitProps =
    unit === 'serving'
      ? { step: PORTION_QUANTITY_STEP, limits: PORTION_QUANTITY_LIMITS }
      : { step: SIZE_STEP, limits: GRAMS_LIMITS, unit: t(`label.units.${unit}`) };
  return (
    <Stepper
      {...unitProps}
      label={t('label.amount.quantity')}
      background="surface"
      value={quantity}
      onChange={(value, errorMessage) => onChange({ unit, quantity: value, errorMessage })}
    />
  );
}

export function AmountCard({ label, amount, carbsG, onChange }) {
  const { t } = useTranslation();
  const units = listAmountUnits(label);
  const options = units.map((unit) => ({
    value: unit,
    label: t(`label.amount.units.${unit}`),
  }));
  return (
    <Card tone="carbs" title={t('label.amount.title')}>
      {units.includes('serving') && (
        <ChipGroup
          label={t('label.amount.title')}
          options={options}
          value={amount.unit}
          onChange={(unit) => onChange({ unit, quantity: unit === 'serving' ? 1 : 0 })}
        />
      )}
      {amount.unit && (
        <Field error={amount.errorMessage}>
          <Row justify="space-between" wrap aria-live="polite">
            <Quantity
              variant="display"
              color="carbs"
              value={String(carbsG ?? '–')}
              unit={t('foods.carbsUnit')}
            />
            <AmountStepper amount={amount} onChange={onChange} />
          </Row>
        </Field>
      )}
    </Card>
  );
}
