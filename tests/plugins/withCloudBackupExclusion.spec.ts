import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import withCloudBackupExclusion from '../../plugins/withCloudBackupExclusion';

const APP_DELEGATE = '    let delegate = ReactNativeDelegate()\n';

function getMods() {
  const config = { name: 'App', slug: 'app', _internal: { projectRoot: '.' } };
  return withCloudBackupExclusion(config).mods;
}

async function applyToAppDelegate(contents) {
  const result = await getMods().ios.appDelegate({ modResults: { contents }, modRequest: {} });
  return result.modResults.contents;
}

/** Returns the XML resource that the manifest's `attribute` refers to. */
async function readAndroidRules(attribute) {
  const { android } = getMods();
  const application = { $: { 'android:name': '.MainApplication' } };
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'android-'));
  try {
    const modResults = { manifest: { application: [application] } };
    await android.manifest({ modResults, modRequest: {} });
    await android.dangerous({ modRequest: { platformProjectRoot } });
    const resourcePath = `app/src/main/res/${application.$[attribute].slice(1)}.xml`;
    return readFileSync(path.join(platformProjectRoot, resourcePath), 'utf8');
  } finally {
    rmSync(platformProjectRoot, { recursive: true });
  }
}

it('excludes the MMKV directory from iCloud before React Native starts', async () => {
  expect(await applyToAppDelegate(APP_DELEGATE)).toMatch(
    /"mmkv"[^]*isExcludedFromBackup = true[^]*ReactNativeDelegate/,
  );
});

it('changes nothing when applied again', async () => {
  const contents = await applyToAppDelegate(APP_DELEGATE);

  expect(await applyToAppDelegate(contents)).toBe(contents);
});

it('excludes files from cloud backup and transfers MMKV on Android 12 and later', async () => {
  expect(await readAndroidRules('android:dataExtractionRules')).toMatch(
    /<cloud-backup>[^]*<exclude domain="file" path="\."[^]*<device-transfer>\s*<include domain="file" path="mmkv"/,
  );
});

it('includes MMKV only in a transfer on Android 11 and earlier', async () => {
  expect(await readAndroidRules('android:fullBackupContent')).toContain(
    'path="mmkv" requireFlags="deviceToDeviceTransfer"',
  );
});
