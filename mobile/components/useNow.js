import { useEffect, useState } from 'react';

import { useServices } from '../store/dependencies';

/** Returns the current Date, renewed every `intervalMs` and on returning to the foreground. */
export function useNow(intervalMs = 30_000) {
  const { appState } = useServices();
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const intervalId = setInterval(updateNow, intervalMs);
    const removeListener = appState.addForegroundListener(updateNow);
    return () => {
      clearInterval(intervalId);
      removeListener();
    };
  }, [appState, intervalMs]);
  return now;
}
