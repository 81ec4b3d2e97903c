import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createNewEntryValues, formatMealTotal } from './entryConversion';
import { createEntrySchema, DETAIL_FIELD_BY_TYPE, EMPTY_VALUES, hasInput } from './entryForm';

/** Returns the `form` of Add entry, the `types` whose sections are visible, and their updaters. */
export function useAddEntryForm({ unit, type, day, meal }) {
  const { t } = useTranslation();
  const [types, setTypes] = useState([meal ? 'carbs' : type]);
  const [defaultValues] = useState(() => createNewEntryValues({ unit, day, meal }, new Date()));
  const form = useForm({ defaultValues, resolver: yupResolver(createEntrySchema(t, types)) });
  const { clearErrors, getValues, setValue } = form;

  function addType(newType) {
    if (!types.includes(newType)) setTypes([...types, newType]);
  }

  /** Puts `newType` first. Other sections stay visible only if they have input. */
  function selectType(newType) {
    const keptTypes = types.filter(
      (keptType) => ![newType, 'note'].includes(keptType) && hasInput(getValues(), keptType),
    );
    setTypes([newType, ...keptTypes]);
    clearErrors();
  }

  function removeType(removedType) {
    for (const name of [removedType, DETAIL_FIELD_BY_TYPE[removedType]].filter(Boolean)) {
      setValue(name, EMPTY_VALUES[name]);
      clearErrors(name);
    }
    setTypes(types.filter((keptType) => keptType !== removedType));
  }

  // Food search and Photo carbs return to the open form with a new `meal` parameter.
  const [previousMeal, setPreviousMeal] = useState(meal);
  if (meal && meal !== previousMeal) {
    setPreviousMeal(meal);
    addType('carbs');
  }
  useEffect(() => {
    if (!meal) return;
    setValue('meal', meal);
    setValue('carbs', formatMealTotal(meal));
    clearErrors('carbs');
  }, [meal, setValue, clearErrors]);

  return { form, types, addType, selectType, removeType };
}
