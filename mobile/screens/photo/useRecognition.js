import { useEffect, useState } from 'react';

import { recognitionApi } from '../../api/recognitionApi';
import { useServices } from '../../store/dependencies';

/** Uploads `photo`, again on `retryRecognition`. Leaving the screen cancels the request. */
export function useRecognition({ profileId, photo }) {
  const { images } = useServices();
  const [estimatePhotoCarbs, { data, error }] = recognitionApi.useEstimatePhotoCarbsMutation();
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const request = estimatePhotoCarbs({ profileId, image: images.createFormPart(photo) });
    return () => request.abort();
  }, [attemptIndex, estimatePhotoCarbs, images, photo, profileId]);

  return { estimate: data, error, retryRecognition: () => setAttemptIndex(attemptIndex + 1) };
}
