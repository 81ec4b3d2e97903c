import { useRef, useState } from 'react';

/**
 * Wraps an async action. Returns `[runAction, { isSubmitting, error }]`; `runAction` ignores calls
 * while one is running, and never rejects.
 */
export function useSubmit(action) {
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isSubmitting: false, error: null });

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isSubmitting: true, error: null });
    try {
      await action(...args);
      setState({ isSubmitting: false, error: null });
    } catch (error) {
      setState({ isSubmitting: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return [runAction, state];
}
