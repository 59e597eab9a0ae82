const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Connecting a barcode scanner changes the `navigation` configuration, which restarts an activity that omits it.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const changes = new Set([...attributes['android:configChanges'].split('|'), 'navigation']);
    attributes['android:configChanges'] = [...changes].join('|');
    return mod;
  });
