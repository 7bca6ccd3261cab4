import { addNetworkStateListener } from 'expo-network';

import { nativeNetwork } from './network.service';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: () =>
    Promise.resolve({ type: 'WIFI', isConnected: true }),
}));

describe('nativeNetwork, starting on Wi-Fi', () => {
  it.each([
    [
      'ignores a repeat of the current state',
      { type: 'WIFI', isConnected: true },
      0,
    ],
    ['reports a lost network', { type: 'NONE', isConnected: false }, 1],
    [
      'reports a switch to mobile data',
      { type: 'CELLULAR', isConnected: true },
      1,
    ],
  ])('%s', async (_title, state, expectedCallCount) => {
    const listener = jest.fn();
    nativeNetwork.addChangeListener(listener);
    await Promise.resolve();

    addNetworkStateListener.mock.lastCall[0](state);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});
