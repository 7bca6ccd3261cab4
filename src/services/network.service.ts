import { addNetworkStateListener } from 'expo-network';

export interface NetworkMonitor {
  /** Calls `listener` when the phone loses, gains or switches its network. Returns the unsubscribe function. */
  onChange: (listener: () => void) => () => void;
}

export const nativeNetwork: NetworkMonitor = {
  onChange: (listener) => {
    // Both platforms report the current state first, and repeat it when only the signal changes.
    let previousState: string | undefined;
    const subscription = addNetworkStateListener(({ type, isConnected }) => {
      const state = `${type} ${isConnected}`;
      if (previousState !== undefined && state !== previousState) listener();
      previousState = state;
    });
    return () => subscription.remove();
  },
};
