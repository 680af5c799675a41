import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { createNetInfoConnectivity } from '~/services/connectivity/createNetInfoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function emitState(isConnected: boolean | null) {
  const [listener] = jest.mocked(addEventListener).mock.lastCall!;
  listener({ isConnected, isInternetReachable: false } as NetInfoState);
}

it('disables the reachability probe', () => {
  createNetInfoConnectivity();

  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const connectivity = createNetInfoConnectivity();

  emitState(isConnected);

  expect(connectivity.isOnline()).toBe(expectedIsOnline);
});

it('notifies a listener only of changes', () => {
  const listener = jest.fn();
  createNetInfoConnectivity().subscribeToConnectivity(listener);

  for (const isConnected of [true, false, false, true]) emitState(isConnected);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
