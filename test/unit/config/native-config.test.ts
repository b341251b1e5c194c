import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';
import sharp from 'sharp';

import { LINK_PATHS } from '@domain/account/account-calls';
import { LOCALES } from '@domain/account/locale';
import { PALETTES } from '@presentation/base/theme/palettes';

import buildReleaseConfig from '../../../app.config';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  LINK_ORIGIN: 'https://app.example.com',
};
const USAGE_DESCRIPTION_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

/** What the config plugins write into the native projects. */
interface NativeSettings {
  ios: { infoPlist: InfoPlist; entitlements: Record<string, string[]> };
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
    colors: AndroidConfig.Resources.ResourceXML;
    colorsNight: AndroidConfig.Resources.ResourceXML;
  };
}

function introspectConfig(): ExpoConfig & { _internal: { modResults: NativeSettings } } {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      env: { ...process.env, ...SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
    },
  );
  return JSON.parse(output);
}

const config = introspectConfig();
const { ios, android } = config._internal.modResults;

test('a missing setting stops the release config with its name', () => {
  const environment = jest.replaceProperty(process, 'env', { ...process.env, ...SETTINGS, LINK_ORIGIN: '' });

  expect(buildReleaseConfig).toThrow('Missing settings: LINK_ORIGIN.');

  environment.restore();
});

test('both stores know the app by one identifier', () => {
  expect([config.ios?.bundleIdentifier, config.android?.package]).toEqual(['app.korbello', 'app.korbello']);
});

describe('iOS', () => {
  test('asks only for the camera and the photo library', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test.each(LOCALES)('explains each permission in the locale %s', (locale) => {
    expect(ios.infoPlist.CFBundleLocalizations).toContain(locale);
    for (const key of USAGE_DESCRIPTION_KEYS) {
      expect(config.locales).toHaveProperty([locale, 'ios', key], expect.stringContaining('Korbello'));
    }
  });

  test('claims the links of LINK_ORIGIN', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:app.example.com']);
  });

  test('has the scheme and the app group that the share extension uses', () => {
    expect(ios.infoPlist.CFBundleURLTypes?.[0]?.CFBundleURLSchemes).toContain('korbello');
    expect(ios.entitlements['com.apple.security.application-groups']).toEqual([ios.infoPlist.ExpoShareIntoAppGroupId]);
  });

  test('has an icon of 1024 px without an alpha channel', async () => {
    const metadata = await sharp(path.join(ROOT_DIRECTORY, String(config.icon))).metadata();

    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const application = manifest.application?.[0];
  const intentFilters = application?.activity?.[0]?.['intent-filter'] ?? [];

  test('adds only the network, vibration and, up to Android 9, storage to the permissions of its libraries', () => {
    const permissions = manifest['uses-permission']?.map((permission) => permission.$);

    expect(permissions?.filter((permission) => permission['tools:node'] !== 'remove')).toMatchObject([
      { 'android:name': 'android.permission.INTERNET' },
      { 'android:name': 'android.permission.VIBRATE' },
      { 'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE', 'android:maxSdkVersion': '28' },
    ]);
  });

  test.each(['READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('blocks the permission %s', (name) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    });
  });

  test('claims the invite and sign-in links of LINK_ORIGIN', () => {
    const verifiedFilter = intentFilters.find((filter) => filter.$?.['android:autoVerify'] === 'true');
    const urls = verifiedFilter?.data?.map(
      ({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:path']}`,
    );

    const expectedUrls = Object.values(LINK_PATHS).map((linkPath) => `${SETTINGS.LINK_ORIGIN}/${linkPath}`);
    expect(urls?.sort()).toEqual(expectedUrls.sort());
  });

  test('receives shared text', () => {
    const shareFilter = intentFilters.find(
      ({ action }) => action?.[0]?.$['android:name'] === 'android.intent.action.SEND',
    );

    expect(shareFilter?.data).toEqual([{ $: { 'android:mimeType': 'text/plain' } }]);
  });

  test('keeps the session and the queue out of cloud backups', () => {
    expect(application?.$['android:allowBackup']).toBe('false');
  });

  test("raises AsyncStorage's size limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  test.each([
    { scheme: 'light', colors: android.colors },
    { scheme: 'dark', colors: android.colorsNight },
  ] as const)("draws the $scheme splash screen on the app's background", ({ scheme, colors }) => {
    expect(colors.resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: PALETTES[scheme].background,
    });
  });

  test("keeps the adaptive icon's mark inside the safe zone of 66 in 108 dp", async () => {
    const icon = sharp(path.join(ROOT_DIRECTORY, String(config.android?.adaptiveIcon?.foregroundImage)));
    const { width: iconWidth } = await icon.metadata();

    const { info: mark } = await icon.trim().toBuffer({ resolveWithObject: true });

    expect(Math.hypot(mark.width, mark.height) / iconWidth).toBeLessThanOrEqual(66 / 108);
  });
});
