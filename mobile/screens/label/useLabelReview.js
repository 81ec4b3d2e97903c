import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  convertToLabel,
  createFigureSchema,
  createLabelSchema,
  createLabelValues,
} from './labelForm';
import { createLabelMealItem, listAmountUnits } from '../../domain/nutritionLabels';

/** `mealItem` is null until the figure, its basis and the amount are all valid. */
export function useLabelReview(reading) {
  const { t } = useTranslation();
  const form = useForm({
    mode: 'onChange',
    defaultValues: createLabelValues(reading),
    resolver: yupResolver(createLabelSchema(t, reading)),
  });
  const values = useWatch({ control: form.control });
  const [chosenAmount, setChosenAmount] = useState(null);

  // The figure's upper limit depends on the basis and the serving size.
  const { getValues, trigger } = form;
  useEffect(() => {
    if (getValues('carbsG') !== '') trigger('carbsG');
  }, [getValues, trigger, values.basis, values.servingSize]);

  function setAmount(amount) {
    setChosenAmount(amount);
    // Shows which empty field keeps the total from appearing.
    trigger(['carbsG', 'basis']);
  }

  const label = convertToLabel(values, reading);
  const units = listAmountUnits(label);
  // There is no default amount, so a total cannot be confirmed without choosing one.
  const emptyAmount = { unit: units.includes('serving') ? null : label.sizeUnit, quantity: 0 };
  const amount = units.includes(chosenAmount?.unit) ? chosenAmount : emptyAmount;
  const isComplete = amount.quantity > 0 && createFigureSchema(t, label).isValidSync(values);
  const mealItem = isComplete ? createLabelMealItem(label, amount, t('label.defaultName')) : null;

  return { form, label, amount, setAmount, mealItem };
}
