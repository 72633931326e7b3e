const { withAndroidManifest } = require('expo/config-plugins');

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/**
 * Up to Android 9, expo-image-picker opens the camera only with the storage permission. Blocking
 * the permission would prevent KYC on those phones, so it is limited to them instead.
 */
module.exports = function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = manifest['uses-permission'].filter(
      (permission) => permission.$['android:name'] !== STORAGE_PERMISSION,
    );
    const attributes = {
      'android:name': STORAGE_PERMISSION,
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return manifestConfig;
  });
};
