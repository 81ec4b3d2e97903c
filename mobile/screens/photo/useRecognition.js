import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../../store/dependencies';

/**
 * Uploads `photo` with an RTK Query `mutation` tuple, and again on `retryRecognition`. Leaving the
 * screen cancels the request.
 */
export function useRecognition(mutation, { profileId, photo }) {
  const [uploadPhoto, { data, error }] = mutation;
  const navigation = useNavigation();
  const { images } = useServices();
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const request = uploadPhoto({ profileId, image: images.createFormPart(photo) });
    return () => request.abort();
  }, [attemptIndex, uploadPhoto, images, photo, profileId]);

  const retryRecognition = () => setAttemptIndex(attemptIndex + 1);

  /** Replaces the camera and the review, so that saving the meal does not return to them. */
  function openFoodSearch() {
    navigation.pop(2);
    navigation.navigate('FoodSearch', { profileId });
  }

  return { result: data, error, retryRecognition, openFoodSearch };
}
