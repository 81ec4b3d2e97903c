import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { PhotoHeader } from './PhotoHeader';
import { RepeatMealCard } from './RepeatMealCard';
import { ReviewFooter } from './ReviewFooter';
import { ReviewItemList } from './ReviewItemList';
import { ReviewTotal } from './ReviewTotal';
import { useMealReview } from './useMealReview';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { summarizeReview } from '../../domain/photoReview';
import { formatFoodName } from '../../locales/foodFormatters';
import { confirmPhotoEstimate } from '../../store/photoConfirmations';

export function MealReview({ estimate, library, photo, profile }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { items, setItem, isEdited, isRepeatUsed, setIsRepeatUsed } = useMealReview(
    estimate,
    library,
  );
  const markSaved = useDiscardGuard(isEdited);
  const summary = summarizeReview(items, (food) => formatFoodName(i18n.language, food));

  function handleConfirm() {
    const { carbsG, mealItems } = summary;
    // The entry does not wait for the upload, which stays queued if the connection has dropped.
    dispatch(confirmPhotoEstimate({ id: estimate.id, items: mealItems })).catch(() => {});
    markSaved();
    const meal = { carbsG, mealItems, source: 'photoAI' };
    navigation.popTo('AddEntry', { profileId: profile.id, meal }, { merge: true });
  }

  return (
    <Screen
      header={
        <PhotoHeader photo={photo} profile={profile}>
          <ReviewTotal summary={summary} carbsRange={estimate.carbsRange} />
        </PhotoHeader>
      }
      footer={
        <ReviewFooter
          summary={summary}
          prompt={summary.uncheckedCount > 0 && t('photo.review.checkPrompt')}
          onRetake={() => navigation.goBack()}
          onConfirm={handleConfirm}
        />
      }
    >
      <ScrollBody>
        {estimate.repeatMeal && (
          <RepeatMealCard
            meal={estimate.repeatMeal}
            isUsed={isRepeatUsed}
            onUsedChange={setIsRepeatUsed}
          />
        )}
        <ReviewItemList key={String(isRepeatUsed)} items={items} onItemChange={setItem} />
        <Notice message={t('photo.referenceOnly')} />
      </ScrollBody>
    </Screen>
  );
}
