import { useTranslation } from 'react-i18next';

import { MealReview } from './MealReview';
import { PhotoHeader } from './PhotoHeader';
import { NoFoodFound, RecognitionProgress, RecognitionUnavailable } from './RecognitionStates';
import { useRecognition } from './useRecognition';
import { recognitionApi } from '../../api/recognitionApi';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useFoodLibrary } from '../../store/foods/useFoodLibrary';
import { useProfile } from '../../store/profileHooks';

export function PhotoReviewScreen({ navigation, route }) {
  const { profileId, photo } = route.params;
  const { t } = useTranslation();
  const profile = useProfile(profileId);
  const libraryQuery = useFoodLibrary();
  const library = libraryQuery.currentData;
  const mutation = recognitionApi.useEstimatePhotoCarbsMutation();
  const {
    result: estimate,
    error,
    retryRecognition,
    openFoodSearch,
  } = useRecognition(mutation, route.params);

  const returnToCamera = () => navigation.goBack();

  function renderState() {
    if (error) {
      return (
        <RecognitionUnavailable
          error={error}
          onRetry={retryRecognition}
          onSearch={openFoodSearch}
        />
      );
    }
    if (!estimate) {
      return <RecognitionProgress title={t('photo.progress.title')} onCancel={returnToCamera} />;
    }
    if (estimate.items.length === 0) {
      return <NoFoodFound onRetake={returnToCamera} onSearch={openFoodSearch} />;
    }
    return <QueryState query={libraryQuery} />;
  }

  if (library && estimate?.items.length > 0) {
    return <MealReview estimate={estimate} library={library} photo={photo} profile={profile} />;
  }
  return (
    <Screen header={<PhotoHeader photo={photo} profile={profile} />}>
      <ScrollBody>
        {renderState()}
        <Notice message={t('photo.referenceOnly')} />
      </ScrollBody>
    </Screen>
  );
}
