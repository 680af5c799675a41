import * as Location from 'expo-location';

import { systemLocationSource } from '~/services/location/systemLocationSource';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;
const location = jest.mocked(Location);

const POSITION: Location.LocationObject = {
  timestamp: 0,
  coords: {
    latitude: 40.7128,
    longitude: -74.006,
    altitude: null,
    accuracy: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  },
};

function buildResponse(status: Location.PermissionStatus, canAskAgain: boolean) {
  return { status, canAskAgain, granted: status === GRANTED, expires: 'never' } as const;
}

it.each([
  [GRANTED, true, 'granted'],
  [UNDETERMINED, true, 'undetermined'],
  [DENIED, true, 'undetermined'],
  [DENIED, false, 'denied'],
])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
  location.getForegroundPermissionsAsync.mockResolvedValue(buildResponse(status, canAskAgain));

  await expect(systemLocationSource.getPermission()).resolves.toBe(expected);
});

it('requests the foreground permission', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue(buildResponse(GRANTED, true));

  await expect(systemLocationSource.requestPermission()).resolves.toBe('granted');
});

it('rounds the position to 0.1 degrees', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  await expect(systemLocationSource.getCoarseLocation()).resolves.toEqual({ lat: 40.7, lon: -74 });
});

it('requests the lowest accuracy without a dialog when no recent position exists', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockResolvedValue(POSITION);

  await systemLocationSource.getCoarseLocation();

  expect(location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Lowest,
    mayShowUserSettingsDialog: false,
  });
});
