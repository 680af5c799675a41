import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '~/services/connectivity/Connectivity';

import type { FakeOptions } from './FakeOptions';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(options: Pick<FakeOptions, 'isOnline'>): FakeConnectivity {
  const state = createStore(() => options.isOnline);
  return {
    isOnline: state.getState,
    subscribeToConnectivity: (listener) => state.subscribe((isOnline) => listener(isOnline)),
    setOnline: (isOnline) => state.setState(isOnline),
  };
}
