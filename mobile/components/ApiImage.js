import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useDataLayer, useServices } from '../store/dependencies';
import { selectIsOnline } from '../store/syncSlice';

/**
 * The image at API endpoint `path`, requested with the bearer token. It takes expo-image's props,
 * is transparent until it has loaded, and loads again when connectivity returns.
 */
export function ApiImage({ path, ...props }) {
  const { apiBaseUrl } = useServices();
  const { apiClient } = useDataLayer();
  const isOnline = useSelector(selectIsOnline);
  const [source, setSource] = useState(null);
  const uri = apiBaseUrl + path;

  useEffect(() => {
    let isCurrent = true;
    apiClient
      .getValidAccessToken()
      .then((token) => ({ Authorization: `Bearer ${token}` }))
      // An expired token cannot be refreshed offline, where the disk cache still has the image.
      .catch(() => ({}))
      .then((headers) => isCurrent && setSource({ uri, headers }));
    return () => {
      isCurrent = false;
    };
  }, [apiClient, isOnline, uri]);

  return <Image source={source?.uri === uri ? source : null} {...props} />;
}
