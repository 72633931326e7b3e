import { LANGUAGES, NOTIFICATION_CHANNEL_IDS } from '@chit/domain';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { IOS_UPI_APPS } from './src/device/upi-apps';

function readExpoConfig(type, variables = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', type, '--json'],
    {
      cwd: __dirname,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...variables },
      stdio: 'pipe',
    },
  );
  return JSON.parse(output);
}

const config = readExpoConfig('introspect');
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

describe('AndroidManifest.xml', () => {
  const permissions = manifest['uses-permission'].map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    isBlocked: attributes['tools:node'] === 'remove',
    maxSdkVersion: attributes['android:maxSdkVersion'],
  }));

  test('requests only the permissions that the app uses', () => {
    const names = permissions.filter(({ isBlocked }) => !isBlocked).map(({ name }) => name);

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each([
    'ACCESS_FINE_LOCATION',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ])('prevents libraries from adding %s', (name) => {
    expect(permissions).toContainEqual(expect.objectContaining({ name, isBlocked: true }));
  });

  test('limits the storage permission to Android 9 and earlier', () => {
    expect(permissions).toContainEqual({
      name: 'WRITE_EXTERNAL_STORAGE',
      isBlocked: false,
      maxSdkVersion: '28',
    });
  });

  test.each(['upi', 'https'])('queries the apps that open %s links', (scheme) => {
    const intents = manifest.queries.flatMap((query) => query.intent);

    expect(intents.map((intent) => intent.data[0].$['android:scheme'])).toContain(scheme);
  });

  test('disables backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('opens chitfund links', () => {
    const linkFilters = application.activity[0]['intent-filter'].flatMap(({ data }) => data ?? []);

    expect(linkFilters).toContainEqual({ $: { 'android:scheme': 'chitfund' } });
  });

  test('names a default notification channel that the app creates', () => {
    const metadata = application['meta-data'].find(({ $: attributes }) =>
      attributes['android:name'].endsWith('default_notification_channel_id'),
    );

    expect(NOTIFICATION_CHANNEL_IDS).toContain(metadata.$['android:value']);
  });
});

describe('Info.plist', () => {
  // expo-dev-client adds the local network key, and removes it from release builds.
  const usageKeys = Object.keys(ios.infoPlist)
    .filter((key) => key.includes('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
    .sort();

  test('explains only the camera, photos and foreground location', () => {
    expect(usageKeys).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(LANGUAGES.filter((language) => language !== 'en'))(
    'explains every permission in %s',
    (language) => {
      const messages = JSON.parse(readFileSync(path.join(__dirname, config.locales[language])));

      expect(Object.keys(messages.ios).sort()).toEqual(usageKeys);
    },
  );

  test.each(IOS_UPI_APPS)('declares the URL scheme of $name', ({ linkPrefix }) => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toContain(linkPrefix.split(':')[0]);
  });

  test('refuses cleartext HTTP outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('opens chitfund links', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('chitfund');
  });

  test('follows the system theme', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

// Plain SQLite ignores `PRAGMA key`, and would store the cache unencrypted without an error.
test('builds expo-sqlite with SQLCipher on both platforms', () => {
  const key = 'expo.sqlite.useSQLCipher';

  expect(android.gradleProperties).toContainEqual({ type: 'property', key, value: 'true' });
  expect(ios.podfileProperties[key]).toBe('true');
});

test('refuses a production build whose API URL is not https', () => {
  const variables = { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: 'http://localhost' };

  expect(() => readExpoConfig('public', variables)).toThrow('must be an https URL');
});
