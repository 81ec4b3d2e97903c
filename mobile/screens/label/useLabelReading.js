import { useEffect, useState } from 'react';

import { labelsApi } from '../../api/labelsApi';
import { useServices } from '../../store/dependencies';

/** Uploads `photo`, again on `retryReading`. Leaving the screen cancels the request. */
export function useLabelReading(photo) {
  const { images } = useServices();
  const [readLabel, { data, error }] = labelsApi.useReadLabelMutation();
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const request = readLabel({ image: images.createFormPart(photo) });
    return () => request.abort();
  }, [attemptIndex, images, photo, readLabel]);

  return { result: data, error, retryReading: () => setAttemptIndex(attemptIndex + 1) };
}
