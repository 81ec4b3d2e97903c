import NetInfo from '@react-native-community/netinfo';

import { appState } from './appState';

// By default NetInfo polls a Google address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

// iOS reports no change that happens while the app is in the background.
appState.addForegroundListener((isForeground) => {
  if (isForeground) NetInfo.refresh();
});

export const network = {
  /** Calls `listener(isOnline)` with the current state and each change. Returns the unsubscriber. */
  addConnectivityListener(listener) {
    // isConnected is null while unknown.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
