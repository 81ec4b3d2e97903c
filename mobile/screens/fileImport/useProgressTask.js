import { useEffect, useState } from 'react';

/**
 * Runs the memoised `runTask({ onProgress, signal })`, and aborts it when it changes or on unmount.
 * Returns `{ progress, result, error }`.
 */
export function useProgressTask(runTask) {
  const [state, setState] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const storeState = (values) => !signal.aborted && setState({ runTask, ...values });
    runTask({ signal, onProgress: (progress) => storeState({ progress }) }).then(
      (result) => storeState({ result }),
      (error) => storeState({ error }),
    );
    return () => controller.abort();
  }, [runTask]);

  return state?.runTask === runTask ? state : { progress: 0 };
}
