import { round } from 'es-toolkit/math';
import * as Location from 'expo-location';

import { MS_PER_MINUTE } from '~/domain/calendarDate';

import type { PermissionState } from '../PermissionState';
import type { LocationSource } from './LocationSource';

const MAX_POSITION_AGE_MS = 15 * MS_PER_MINUTE;

function toPermissionState({ granted, canAskAgain }: Location.PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** The exact position never leaves this module. */
export const systemLocationSource: LocationSource = {
  getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await Location.requestForegroundPermissionsAsync()),
  async getCoarseLocation() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Lowest,
        // By default, Android opens a dialog when network location is off.
        mayShowUserSettingsDialog: false,
      }));
    return { lat: round(coords.latitude, 1), lon: round(coords.longitude, 1) };
  },
};
