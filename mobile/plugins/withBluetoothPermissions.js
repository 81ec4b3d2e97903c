const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSIONS = [
  { 'android:name': 'android.permission.BLUETOOTH', 'android:maxSdkVersion': '30' },
  { 'android:name': 'android.permission.BLUETOOTH_ADMIN', 'android:maxSdkVersion': '30' },
  { 'android:name': 'android.permission.BLUETOOTH_CONNECT' },
  {
    'android:name': 'android.permission.BLUETOOTH_SCAN',
    'android:usesPermissionFlags': 'neverForLocation',
  },
];
const PERMISSION_NAMES = PERMISSIONS.map((attributes) => attributes['android:name']);

/**
 * Replaces react-native-ble-plx's plugin, whose neverForLocation option also declares the location
 * permissions with maxSdkVersion 30. Address suggestions need them on every version.
 */
module.exports = function withBluetoothPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(
        ({ $ }) => !PERMISSION_NAMES.includes($['android:name']),
      ),
      ...PERMISSIONS.map((attributes) => ({ $: attributes })),
    ];
    return manifestConfig;
  });
};
