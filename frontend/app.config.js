const path = require('node:path');

const permissionTexts = require('./permissionTexts.json');
const privacyManifest = require('./privacyManifest');

const BACKGROUND_COLOR = '#000000';
const ACCENT_COLOR = '#FF6978';

/** Expo's template and the libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// Absolute, because the development project in dev/ reuses this configuration.
function resolveAsset(name) {
  return path.join(__dirname, 'assets', name);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Harbour Jam',
  slug: 'harbour-jam',
  scheme: 'harbourjam',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: resolveAsset('icon.png'),
  locales: permissionTexts,
  ios: {
    bundleIdentifier: 'hk.harbourjam.app',
    config: { usesNonExemptEncryption: false },
    infoPlist: permissionTexts.en.ios,
    privacyManifests: privacyManifest,
  },
  android: {
    package: 'hk.harbourjam.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolveAsset('mark.png'),
      monochromeImage: resolveAsset('mark.png'),
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    require.resolve('./plugins/withLegacyCameraStorage'),
    require.resolve('./plugins/withoutPracticeBackup'),
    require.resolve('./plugins/withoutRemotePush'),
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-image-picker',
    ['expo-localization', { supportedLocales: ['en', 'zh-Hant', 'zh-Hans'], supportsRTL: false }],
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: resolveAsset('mark.png'), imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};
