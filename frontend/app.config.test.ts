import { execFileSync } from 'node:child_process';

import permissionTexts from './permissionTexts.json';

// Introspection runs the config plugins as prebuild does, without writing the native projects.
const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', __dirname, '--type', 'introspect', '--json'],
  { encoding: 'utf8' },
);
const { android, ios } = JSON.parse(output)._internal.modResults;

test('the Android manifest requests only the permissions that the app uses', () => {
  const elements: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];

  const maxApiLevels = elements
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => [$['android:name'], $['android:maxSdkVersion'] ?? null]);

  expect(Object.fromEntries(maxApiLevels)).toEqual({
    'android.permission.CAMERA': null,
    'android.permission.INTERNET': null,
    'android.permission.MODIFY_AUDIO_SETTINGS': null,
    'android.permission.RECORD_AUDIO': null,
    'android.permission.VIBRATE': null,
    'android.permission.WRITE_EXTERNAL_STORAGE': '28',
  });
});

test('the iOS app has no entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test('the iOS app has no background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('no plugin replaces a usage text', () => {
  expect(ios.infoPlist).toMatchObject(permissionTexts.en.ios);
});
