import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';

import { withAndroidXmlFiles } from './withAndroidXmlFiles';

const PLAY_DOWNLOADS = 'com.google.mlkit.vision.DEPENDENCIES';

/** Only in release builds: debug builds load their code from Metro. */
const withoutInternet: ConfigPlugin = (config) =>
  withAndroidXmlFiles(config, {
    'release/AndroidManifest.xml': [
      '<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">',
      '  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>',
      '</manifest>',
    ].join('\n'),
  });

/** expo-camera asks Play services to download `barcode_ui`. Live scanning uses the bundled model instead. */
const withoutScannerDownload: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== PLAY_DOWNLOADS);
    const removal = { $: { 'android:name': PLAY_DOWNLOADS, 'tools:node': 'remove' } };
    application['meta-data'] = [...others, removal];
    return mod;
  });

const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Apply it before expo-notifications' plugin: mods run in reverse, and that one adds the push entitlement. */
export const withOfflineRelease: ConfigPlugin = (config) =>
  withoutPush(withoutScannerDownload(withoutInternet(config)));
