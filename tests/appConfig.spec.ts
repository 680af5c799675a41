import { execFileSync } from 'node:child_process';

import { UNATTENDED_EXPO_ENVIRONMENT } from '../scripts/expoEnvironment';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: UNATTENDED_EXPO_ENVIRONMENT,
    encoding: 'utf8',
  }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

describe('iOS', () => {
  it('has the bundle identifier', () => {
    expect(config.ios.bundleIdentifier).toBe('app.stillpoint.diary');
  });

  it('asks only for health, motion and while-in-use location, in its own words', () => {
    // expo-dev-client adds the local network string, and removes it from release builds.
    const usageEntries = Object.entries(ios.infoPlist).filter(
      ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );
    const ownWords = expect.stringMatching(/^Stillpoint /);

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSHealthShareUsageDescription: ownWords,
      NSHealthUpdateUsageDescription: ownWords,
      NSLocationWhenInUseUsageDescription: ownWords,
      NSMotionUsageDescription: ownWords,
    });
  });

  it('supports Live Activities', () => {
    expect(ios.infoPlist.NSSupportsLiveActivities).toBe(true);
  });

  it('has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('registers the link scheme', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('stillpoint');
  });

  it('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('Android', () => {
  it('has the package name', () => {
    expect(config.android.package).toBe('app.stillpoint.diary');
  });

  it('requests only the permissions that it uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'health.READ_BLOOD_PRESSURE',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_HEART_RATE',
      'health.READ_HEART_RATE_VARIABILITY',
      'health.READ_NUTRITION',
      'health.READ_SLEEP',
      'health.READ_STEPS',
    ]);
  });

  it('uses the backup rules that exclude the diary', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/full_backup_content',
    });
  });

  it('requires API level 26', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'android.minSdkVersion', value: '26' }),
    );
  });
});
