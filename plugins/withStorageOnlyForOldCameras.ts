import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const ANDROID_9 = '28';

/** expo-image-picker's camera needs this permission up to Android 9. Expo's template asks for it up to Android 12. */
export const withStorageOnlyForOldCameras: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $ } of mod.modResults.manifest['uses-permission'] ?? []) {
      if ($['android:name'] !== 'android.permission.WRITE_EXTERNAL_STORAGE') continue;
      Object.assign($, { 'android:maxSdkVersion': ANDROID_9, 'tools:replace': 'android:maxSdkVersion' });
    }
    return mod;
  });
