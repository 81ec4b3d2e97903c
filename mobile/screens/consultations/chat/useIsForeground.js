import { useEffect, useState } from 'react';

import { useServices } from '../../../store/dependencies';

export function useIsForeground() {
  const { appState } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => appState.addForegroundListener(setIsForeground), [appState]);
  return isForeground;
}
