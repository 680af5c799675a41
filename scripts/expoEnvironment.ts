/** The environment for an Expo command that runs unattended and without a network. */
export const UNATTENDED_EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};
