const path = require('node:path');

const permissionTexts = require('./permissionTexts.json');

const BACKGROUND_COLOR = '#000000';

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
  },
  android: {
    package: 'hk.harbourjam.app',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: resolveAsset('mark.png'), backgroundColor: BACKGROUND_COLOR },
  },
  plugins: [
    require.resolve('./plugins/withoutPracticeBackup'),
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-image-picker',
    ['expo-localization', { supportedLocales: ['en', 'zh-Hant', 'zh-Hans'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: resolveAsset('mark.png'), imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};
