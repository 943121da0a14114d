import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

function isReachable(state: NetworkState): boolean {
  return state.isInternetReachable ?? state.isConnected ?? false;
}

export const deviceNetwork: Network = {
  isOnline: async () => isReachable(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isReachable(state)));
    return () => subscription.remove();
  },
};
