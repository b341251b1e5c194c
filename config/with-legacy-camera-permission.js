const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const PERMISSION = {
  $: { 'android:name': PERMISSION_NAME, 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' },
};

/** Up to Android 9, expo-image-picker opens the camera only with the storage permission. This limits it to those. */
module.exports = function withLegacyCameraPermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== PERMISSION_NAME);
    manifest['uses-permission'] = [...otherPermissions, PERMISSION];
    return manifestConfig;
  });
};
