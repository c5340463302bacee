const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/** Limits the permission to the versions on which expo-image-picker needs it to take a photo. */
module.exports = function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const permission = manifestConfig.modResults.manifest['uses-permission'].find(
      (element) => element.$['android:name'] === PERMISSION_NAME,
    );
    permission.$['android:maxSdkVersion'] = ANDROID_9_API_LEVEL;
    permission.$['tools:replace'] = 'android:maxSdkVersion';
    return manifestConfig;
  });
};
