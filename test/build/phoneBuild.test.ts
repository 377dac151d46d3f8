import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PRIVATE_FOLDER } from '@/src/infrastructure/device/expo/privateFolder';
import { BRAND_MARK } from '@/src/shared/brandMark';

import { linkedModules, prebuild, ROOT } from './prebuild';

const LANGUAGES = readdirSync(join(ROOT, 'src/infrastructure/localization/locales')).filter(
  (name) => !name.includes('.'),
);
const RES = 'android/app/src/main/res';

let built;
beforeAll(() => {
  built = prebuild();
}, 180_000);
afterAll(() => built?.remove());

const manifest = async (variant) => (await built.xml(`android/app/src/${variant}/AndroidManifest.xml`)).manifest;
const attributes = (elements = []) => elements.map(({ $ }) => $);
const pairs = (text, pattern) => Object.fromEntries([...text.matchAll(pattern)].map((match) => match.slice(1)));

async function permissions(variant) {
  const entries = attributes((await manifest(variant))['uses-permission']);
  const marked = (node) =>
    entries
      .filter((entry) => entry['tools:node'] === node)
      .map((entry) => entry['android:name'].replace('android.permission.', ''));
  return { entries, asked: marked(undefined), removed: marked('remove') };
}

test('SQLCipher is on for both platforms', () => {
  expect(built.text('android/gradle.properties')).toMatch(/^expo\.sqlite\.useSQLCipher=true$/m);
  expect(JSON.parse(built.text('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher']).toBe('true');
});

test.each(['android', 'apple'])('%s links the PDF check and no update service', (platform) => {
  const modules = linkedModules(platform);
  expect(modules).toContain('pdf-check');
  expect(modules).not.toContain('expo-updates');
});

test('the app draws the mark that the icons are made from', () => {
  const svg = readFileSync(join(ROOT, 'assets/mark.svg'), 'utf8');
  expect(svg).toContain(`viewBox="${BRAND_MARK.viewBox}"`);
  expect(svg).toContain(` d="${BRAND_MARK.path}"`);
});

describe('Android', () => {
  test('release builds lose the internet, and debug builds still reach Metro', async () => {
    expect((await permissions('release')).removed).toEqual(['INTERNET']);
    expect((await permissions('main')).asked).toContain('INTERNET');
    expect((await permissions('debug')).removed).toEqual([]);
  });

  test('asks for no microphone, overlay or media library, and for storage only up to Android 9', async () => {
    const { entries, asked, removed } = await permissions('main');
    expect(removed).toEqual(
      expect.arrayContaining(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'READ_MEDIA_IMAGES', 'READ_EXTERNAL_STORAGE']),
    );
    expect(asked.join(' ')).toBe(
      'ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION CAMERA INTERNET USE_BIOMETRIC USE_FINGERPRINT VIBRATE WRITE_EXTERNAL_STORAGE',
    );
    const storage = entries.find((entry) => entry['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'));
    expect(storage['android:maxSdkVersion']).toBe('28');
  });

  test('nothing goes into a backup or a transfer to a new phone', async () => {
    expect((await manifest('main')).application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const older = (await built.xml(`${RES}/xml/backup_rules.xml`))['full-backup-content'];
    const newer = (await built.xml(`${RES}/xml/data_extraction_rules.xml`))['data-extraction-rules'];
    const everything = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ domain, path: '.' }));
    for (const rules of [older, newer['cloud-backup'][0], newer['device-transfer'][0]]) {
      expect(attributes(rules.exclude)).toEqual(expect.arrayContaining(everything));
      expect(rules.include).toBeUndefined();
    }
  });

  test('does not ask Play services to download a scanner', async () => {
    const camera = readFileSync(join(ROOT, 'node_modules/expo-camera/android/src/main/AndroidManifest.xml'), 'utf8');
    const [, name] = camera.match(/android:name="([^"]+)"\s+android:value="barcode_ui"/);
    expect(attributes((await manifest('main')).application[0]['meta-data'])).toContainEqual({
      'android:name': name,
      'tools:node': 'remove',
    });
  });

  test("offers each of the app's languages in the system settings", async () => {
    expect((await manifest('main')).application[0].$['android:localeConfig']).toBe('@xml/locales_config');
    const { locale } = (await built.xml(`${RES}/xml/locales_config.xml`))['locale-config'];
    expect(locale.map(({ $ }) => $['android:name']).sort()).toEqual(LANGUAGES);
  });

  test('has adaptive, monochrome and notification icons, a navy splash and the accent for dialogs', () => {
    expect(built.text(`${RES}/mipmap-anydpi-v26/ic_launcher.xml`)).toMatch(/<foreground .*<monochrome /s);
    expect(built.bytes(`${RES}/drawable-xxxhdpi/notification_icon.png`).readUInt32BE(16)).toBe(96);
    const colors = (folder) => pairs(built.text(`${RES}/${folder}/colors.xml`), /name="(\w+)">(#\w+)/g);
    expect(colors('values')).toMatchObject({ splashscreen_background: '#1C2A4E', colorAccent: '#1C2A4E' });
    expect(colors('values-night')).toMatchObject({ colorAccent: '#4DABF7' });
    expect(built.text(`${RES}/values/styles.xml`)).toContain('<item name="colorAccent">@color/colorAccent</item>');
  });
});

describe('iOS', () => {
  const infoPlist = () => built.text('ios/Glovekeep/Info.plist');
  const usage = () => pairs(infoPlist(), /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g);

  test("the vault's folder is excluded from backups before JavaScript starts", () => {
    expect(built.text('ios/Glovekeep/AppDelegate.swift')).toMatch(
      new RegExp(`documentDirectory.*"${PRIVATE_FOLDER}".*isExcludedFromBackup = true.*startReactNative`, 's'),
    );
    expect(infoPlist()).not.toMatch(/UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/);
  });

  test('has no push, iCloud or other entitlement, and no background mode', () => {
    expect(built.text('ios/Glovekeep/Glovekeep.entitlements')).toContain('<dict/>');
    expect(infoPlist()).not.toContain('UIBackgroundModes');
  });

  test('explains each permission in its own words, and names no microphone or background location', () => {
    expect(Object.keys(usage())).toEqual(['Camera', 'FaceID', 'LocationWhenInUse', 'Motion', 'PhotoLibrary']);
    for (const text of Object.values(usage())) expect(text).toMatch(/^Glovekeep .+\.$/);
  });

  test.each(LANGUAGES)('has those explanations in %s', (language) => {
    const file = `${language}.lproj/InfoPlist.strings`;
    const translated = pairs(
      built.text(`ios/Glovekeep/Supporting/${file}`),
      /^NS(\w+)UsageDescription = "([^"]+)";$/gm,
    );
    expect(Object.keys(translated).sort()).toEqual(Object.keys(usage()));
    for (const [key, english] of Object.entries(usage())) expect(translated[key] === english).toBe(language === 'en');
    expect(built.text('ios/Glovekeep.xcodeproj/project.pbxproj')).toContain(file);
    expect(infoPlist()).toContain(`<string>${language}</string>`);
  });

  test('runs on iPhone and iPad, in light and dark, with its icon and splash', () => {
    expect(built.text('ios/Glovekeep.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(infoPlist()).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
    const icon = built.bytes('ios/Glovekeep/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');
    expect(icon.readUInt32BE(16)).toBe(1024);
    expect(built.text('ios/Glovekeep/SplashScreen.storyboard')).toContain('SplashScreenLogo');
  });
});
