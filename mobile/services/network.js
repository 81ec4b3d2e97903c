import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` with the current state and each change. Returns the unsubscriber. */
  addConnectivityListener(listener) {
    // isConnected is null while unknown.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
