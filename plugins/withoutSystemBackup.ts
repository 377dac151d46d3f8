import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
} from 'expo/config-plugins';

import { PRIVATE_FOLDER } from '../src/infrastructure/device/expo/privateFolder';
import { withAndroidXmlFiles } from './withAndroidXmlFiles';

const DOMAINS = ['root', 'file', 'database', 'sharedpref'];
const EXCLUDE_ALL = [...DOMAINS, ...DOMAINS.map((domain) => `device_${domain}`), 'external']
  .map((domain) => `  <exclude domain="${domain}" path="."/>`)
  .join('\n');

const element = (name: string, ...children: string[]) => [`<${name}>`, ...children, `</${name}>`].join('\n');

/** From Android 12 on, `allowBackup="false"` alone does not stop a transfer to a new phone. */
const withoutAndroidBackup: ConfigPlugin = (config) => {
  const withRules = withAndroidXmlFiles(config, {
    'main/res/xml/backup_rules.xml': element('full-backup-content', EXCLUDE_ALL),
    'main/res/xml/data_extraction_rules.xml': element(
      'data-extraction-rules',
      element('cloud-backup', EXCLUDE_ALL),
      element('device-transfer', EXCLUDE_ALL),
    ),
  });
  return withAndroidManifest(withRules, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
};

const EXCLUDE_PRIVATE_FOLDER = `    do {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("${PRIVATE_FOLDER}", isDirectory: true)
      try FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try folder.setResourceValues(values)
    } catch {
      NSLog("The vault could not be excluded from backups; the next launch tries again.")
    }`;

/** No Expo module can set the mark, so it is set at each launch, before any JavaScript runs. */
const withoutIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'glovekeep-no-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_PRIVATE_FOLDER,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export const withoutSystemBackup: ConfigPlugin = (config) => withoutIosBackup(withoutAndroidBackup(config));
