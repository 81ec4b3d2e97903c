import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnpreparedNotice } from './UnpreparedNotice';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { PortionChooser } from '../../components/foods/PortionChooser';
import { createDefaultAmount } from '../../domain/foods/portions';
import { formatCarbDensity, formatFoodName } from '../../locales/foodFormatters';
import { useFoodPortions } from '../../store/foods/useFoodPortions';

export function PortionSheet({ food, initialAmount, onSubmit, onDismiss }) {
  const { t, i18n } = useTranslation();
  const { portions } = useFoodPortions(food);
  const [chosenAmount, setChosenAmount] = useState(initialAmount);
  const amount = chosenAmount ?? createDefaultAmount(portions);
  return (
    <BottomSheet
      title={formatFoodName(i18n.language, food)}
      subtitle={t('foods.density', formatCarbDensity(t, food))}
      footer={
        <Button
          label={t('photo.review.usePortion')}
          disabled={amount.quantity === null}
          onPress={() => onSubmit(amount)}
        />
      }
      onDismiss={onDismiss}
    >
      <UnpreparedNotice food={food} />
      <PortionChooser food={food} amount={amount} onChange={setChosenAmount} />
    </BottomSheet>
  );
}
