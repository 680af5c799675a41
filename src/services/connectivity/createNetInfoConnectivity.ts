import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from './Connectivity';

/** Reports whether a network is connected. An unknown state counts as online. */
export function createNetInfoConnectivity(): Connectivity {
  // By default, netinfo polls a Google URL on iOS.
  configure({ reachabilityShouldRun: () => false });
  const state = createStore(() => true);
  addEventListener(({ isConnected }) => state.setState(isConnected !== false));
  return {
    isOnline: state.getState,
    subscribeToConnectivity: (listener) => state.subscribe((isOnline) => listener(isOnline)),
  };
}
