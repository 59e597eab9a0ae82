const { withAndroidManifest } = require('expo/config-plugins');

/** Libraries declare these for every Android version. The values are the last API levels that need them. */
const MAX_SDK_VERSIONS = {
  // A Bluetooth scan
  'android.permission.ACCESS_COARSE_LOCATION': '30',
  'android.permission.ACCESS_FINE_LOCATION': '30',
  // Taking a product photo
  'android.permission.WRITE_EXTERNAL_STORAGE': '28',
};

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const otherPermissions = manifest['uses-permission'].filter(({ $ }) => !($['android:name'] in MAX_SDK_VERSIONS));
    const limitedPermissions = Object.entries(MAX_SDK_VERSIONS).map(([name, maxSdkVersion]) => ({
      $: { 'android:name': name, 'android:maxSdkVersion': maxSdkVersion, 'tools:node': 'replace' },
    }));
    manifest['uses-permission'] = [...otherPermissions, ...limitedPermissions];
    return mod;
  });
