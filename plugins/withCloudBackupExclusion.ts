import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** iCloud applies a directory's exclusion to its contents. The path is MMKV's default. */
const EXCLUDE_MMKV_DIRECTORY_SWIFT = `    do {
      var mmkvDirectory = URL.documentsDirectory.appendingPathComponent("mmkv", isDirectory: true)
      try FileManager.default.createDirectory(at: mmkvDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try mmkvDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/mmkv: %@", error.localizedDescription)
    }`;

/** Android treats each domain as a separate root, so each needs its own rule. */
const ANDROID_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** Android 12 and later. Secure-store values stay behind, since their keys cannot be transferred. */
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${ANDROID_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n')}
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="mmkv" />
  </device-transfer>
</data-extraction-rules>
`;

/** Android 11 and earlier. An `include` rule excludes every other path. */
const FULL_BACKUP_CONTENT = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
  <include domain="file" path="mmkv" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
`;

const withIcloudExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'cloud-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_MMKV_DIRECTORY_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

const withBackupRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
      await writeFile(path.join(directory, 'full_backup_content.xml'), FULL_BACKUP_CONTENT);
      return modConfig;
    },
  ]);

const withBackupRuleAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/full_backup_content',
    });
    return modConfig;
  });

/** Keeps the diary out of iCloud and Google backups. Android's device-to-device transfer keeps it. */
const withCloudBackupExclusion: ConfigPlugin = (config) =>
  withPlugins(config, [withIcloudExclusion, withBackupRuleFiles, withBackupRuleAttributes]);

export default withCloudBackupExclusion;
