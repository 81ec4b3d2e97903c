import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LabelReview } from './LabelReview';
import { recognitionApi } from '../../api/recognitionApi';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useProfile } from '../../store/profileHooks';
import { PhotoHeader } from '../photo/PhotoHeader';
import { RecognitionProgress, RecognitionUnavailable } from '../photo/RecognitionStates';
import { useRecognition } from '../photo/useRecognition';

function NoLabelFound({ onRetake }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="reader"
      tone="carbs"
      title={t('label.notFound.title')}
      message={t('label.notFound.message')}
    >
      <Button icon="camera" label={t('photo.noFood.retake')} onPress={onRetake} />
    </EmptyState>
  );
}

export function LabelReviewScreen({ navigation, route }) {
  const { profileId, photo } = route.params;
  const { t } = useTranslation();
  const profile = useProfile(profileId);
  const mutation = recognitionApi.useReadLabelMutation();
  const { result, error, retryRecognition, openFoodSearch } = useRecognition(
    mutation,
    route.params,
  );
  const [isManualEntry, setIsManualEntry] = useState(false);

  const returnToCamera = () => navigation.goBack();

  const header = <PhotoHeader photo={photo} profile={profile} />;
  if (result?.reading || isManualEntry) {
    return <LabelReview {...result} header={header} profileId={profileId} />;
  }

  const isLoading = !result && !error;
  const footer = (
    <>
      {!isLoading && (
        <Button
          variant="tinted"
          icon="create"
          label={t('label.typeFigure')}
          onPress={() => setIsManualEntry(true)}
        />
      )}
      <Text variant="caption" color="textMuted" align="center">
        {t('photo.referenceOnlyShort')}
      </Text>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        {isLoading && <RecognitionProgress title={t('label.progress')} onCancel={returnToCamera} />}
        {result && <NoLabelFound onRetake={returnToCamera} />}
        {error && (
          <RecognitionUnavailable
            error={error}
            onRetry={retryRecognition}
            onSearch={openFoodSearch}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
