import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';

export interface NetworkMonitor {
  /** Calls `listener` when the phone loses, gains or switches its network. Returns the unsubscribe function. */
  addChangeListener: (listener: () => void) => () => void;
}

const getNetworkKey = ({ type, isConnected }: NetworkState) =>
  `${type} ${isConnected}`;

export const nativeNetwork: NetworkMonitor = {
  addChangeListener: (listener) => {
    // Not every event is a change: iOS starts with the current state, and Android repeats it as the signal varies.
    let previousKey: string | undefined;
    void getNetworkStateAsync().then((state) => {
      previousKey ??= getNetworkKey(state);
    });

    const subscription = addNetworkStateListener((state) => {
      const key = getNetworkKey(state);
      if (previousKey !== undefined && key !== previousKey) listener();
      previousKey = key;
    });
    return () => subscription.remove();
  },
};
