import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useOfflineCopy } from './profileDocuments';
import { useListCarePlansQuery } from '../api/careApi';

/**
 * Queries the profile's care plans and their follow-ups, both newest first: the server's answer, or
 * else the copy on the phone. `currentData` is undefined while there is neither.
 * @returns {{ currentData?: import('../api/schema').components['schemas']['CarePlan'][],
 *   error?: object, isFetching: boolean, refetch: Function }}
 */
export function useCarePlans(profileId) {
  const query = useListCarePlansQuery(profileId);
  const { refetch } = query;

  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return useOfflineCopy('carePlans', profileId, query);
}
