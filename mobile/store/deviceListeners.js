import { setupListeners } from '@reduxjs/toolkit/query';

import { connectivityChanged } from './syncSlice';

/** Reports connectivity and foreground changes to the store. Returns the unsubscriber. */
export function startDeviceListeners() {
  return (dispatch, getState, { services }) =>
    setupListeners(dispatch, (_, { onFocus, onFocusLost, onOffline, onOnline }) => {
      const removeConnectivityListener = services.network.addConnectivityListener((isOnline) => {
        dispatch(connectivityChanged(isOnline));
        dispatch(isOnline ? onOnline() : onOffline());
      });
      const removeForegroundListener = services.appState.addForegroundListener((isForeground) =>
        dispatch(isForeground ? onFocus() : onFocusLost()),
      );
      return () => {
        removeConnectivityListener();
        removeForegroundListener();
      };
    });
}
