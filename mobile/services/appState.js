import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener(isForeground)` on each change. Returns the unsubscriber. */
  addForegroundListener(listener) {
    // iOS reports inactive while the app is still visible, such as below a permission prompt.
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
