import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: 'apps/mobile',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
});
const { android, ios } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;
const getName = (element) => element.$['android:name'].replace('android.permission.', '');

test('Android asks for these permissions and no others', () => {
  const permissions = manifest['uses-permission'].filter(
    (element) => element.$['tools:node'] !== 'remove' && !element.$['android:maxSdkVersion'],
  );
  assert.deepEqual(permissions.map(getName).sort(), [
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test("the libraries' own manifests add these permissions and no others", () => {
  const appPermissions = new Set(manifest['uses-permission'].map(getName));
  const libraryPermissions = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest*.xml').flatMap((path) =>
    [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*name="(?:android\.permission\.)?([^"]+)"/g)].map(
      ([, name]) => name,
    ),
  );
  // expo-screen-capture registers a screenshot callback at startup, for which Android 14 requires DETECT_SCREEN_CAPTURE.
  assert.deepEqual([...new Set(libraryPermissions).difference(appPermissions)].sort(), [
    'ACCESS_NETWORK_STATE',
    'DETECT_SCREEN_CAPTURE',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ]);
});

test("Android's own backup does not copy the shop to another phone", () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('Android asks for location and storage only on the old versions that need them', () => {
  const permissions = manifest['uses-permission'].filter((element) => element.$['android:maxSdkVersion']);
  assert.deepEqual(
    Object.fromEntries(permissions.map((element) => [getName(element), element.$['android:maxSdkVersion']])),
    { ACCESS_COARSE_LOCATION: '30', ACCESS_FINE_LOCATION: '30', WRITE_EXTERNAL_STORAGE: '28' },
  );
});

test('Android can query only the two WhatsApp packages', () => {
  assert.deepEqual(
    manifest.queries.flatMap((query) => query.package.map(getName)),
    ['com.whatsapp', 'com.whatsapp.w4b'],
  );
});

test('connecting a barcode scanner does not restart the Android activity', () => {
  assert.match(manifest.application[0].activity[0].$['android:configChanges'], /\bnavigation\b/);
});

test('iOS has usage descriptions for these features and no others', () => {
  // The development client adds the local network's.
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .flatMap((key) => /^NS(.+)UsageDescription$/.exec(key)?.[1] ?? [])
      .sort(),
    ['BluetoothAlways', 'Camera', 'FaceID', 'LocalNetwork', 'PhotoLibrary'],
  );
});

test('iOS can query only the WhatsApp scheme', () => {
  assert.deepEqual(ios.infoPlist.LSApplicationQueriesSchemes, ['whatsapp']);
});

test('iOS has no entitlements', () => {
  assert.deepEqual(ios.entitlements, {});
});
