import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { deviceNetwork } from './network';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: true }, true],
  [{}, false],
])('reads %j as isOnline = %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await deviceNetwork.isOnline()).toBe(expected);
});

it('reports a change of connectivity', () => {
  const listener = jest.fn();
  deviceNetwork.subscribe(listener);

  addNetworkStateListener.mock.lastCall[0]({ isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(false);
});
