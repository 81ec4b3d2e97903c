import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AmountCard } from './AmountCard';
import { FigureCard } from './FigureCard';
import { convertToFoodFields } from './labelForm';
import { SaveFoodCard } from './SaveFoodCard';
import { useLabelReview } from './useLabelReview';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { findMealLimitError } from '../../domain/foods/meals';
import { saveCustomFood } from '../../store/foods/customFoodThunks';
import { ReviewFooter } from '../photo/ReviewFooter';

export function LabelReview({ reading, cropUri, header, profileId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { form, label, amount, setAmount, mealItem } = useLabelReview(reading);
  const markSaved = useDiscardGuard(form.formState.isDirty);

  async function saveFood(name) {
    const food = await dispatch(saveCustomFood(convertToFoodFields(t, label, name)));
    return { ...mealItem, foodId: food.id, name: food.name };
  }

  const [confirmMeal, { isSubmitting, error }] = useSubmit(async ({ shouldSaveFood, name }) => {
    const item = shouldSaveFood ? await saveFood(name) : mealItem;
    const meal = { carbsG: item.carbsG, mealItems: [item], source: 'photoAI' };
    markSaved();
    navigation.popTo('AddEntry', { profileId, meal }, { merge: true });
  });

  const limitError = mealItem && findMealLimitError([mealItem]);
  const canConfirm = mealItem !== null && !limitError && !isSubmitting;
  const footer = (
    <>
      <ErrorNotice error={error} />
      <ReviewFooter
        summary={{ carbsG: mealItem?.carbsG, limitError, canConfirm }}
        prompt={amount.quantity === 0 && t('label.amount.prompt')}
        onRetake={() => navigation.goBack()}
        onConfirm={form.handleSubmit(confirmMeal)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        {reading?.uncertainty && (
          <Notice
            role="alert"
            tone="warning"
            icon="alert-circle"
            message={t(`label.uncertainty.${reading.uncertainty}`)}
          />
        )}
        <FigureCard
          control={form.control}
          cropUri={cropUri}
          isFigureRead={Number.isFinite(reading?.carbsG)}
          sizeUnit={label.sizeUnit}
        />
        <AmountCard label={label} amount={amount} carbsG={mealItem?.carbsG} onChange={setAmount} />
        <SaveFoodCard control={form.control} />
        <Notice message={t('label.referenceOnly')} />
      </ScrollBody>
    </Screen>
  );
}
