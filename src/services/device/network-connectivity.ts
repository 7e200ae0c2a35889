import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Connectivity } from '../connectivity';

export const networkConnectivity: Connectivity = {
  subscribe(listener) {
    // isInternetReachable is false on a LAN without internet, where the server can still answer.
    const reportState = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
    const readState = (): void => void getNetworkStateAsync().then(reportState);

    readState();
    const subscriptions = [
      addNetworkStateListener(reportState),
      // A suspended app receives no network events.
      AppState.addEventListener('change', readState),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
