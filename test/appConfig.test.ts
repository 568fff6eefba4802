import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { packages } from '../package-lock.json';

/** The native files as `expo prebuild` would write them. */
function resolved(variant) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(execFileSync(process.execPath, command, { env, encoding: 'utf8' }))._internal.modResults;
}

function libraryPermissions() {
  return Object.keys(packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission\s[^>]*?android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

function androidPermissions({ android }) {
  const listed = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const names = new Set([...libraryPermissions(), ...listed.map((one) => one['android:name'])]);
  for (const one of listed) if (one['tools:node'] === 'remove') names.delete(one['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

const NEEDED = ['CAMERA', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'];
const release = resolved('');

test('Android gets only the permissions in use, and the internet only in development', () => {
  expect(androidPermissions(release)).toEqual(NEEDED);
  expect(androidPermissions(resolved('development'))).toEqual([...NEEDED, 'INTERNET'].sort());
});

test('Android neither backs up nor transfers the records', () => {
  expect(release.android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/no_data_extraction',
  });
});

test('iOS asks for the camera and photos, says why, and cannot receive push', () => {
  // expo-dev-client adds the local network text, and a build phase that strips it from a release.
  const { NSLocalNetworkUsageDescription, ...plist } = release.ios.infoPlist;
  const why = expect.stringMatching(/prescription.+dialysis schedule/);
  expect(
    Object.fromEntries(Object.entries(plist).filter(([key]) => key.endsWith('UsageDescription'))),
  ).toEqual({
    NSCameraUsageDescription: why,
    NSPhotoLibraryUsageDescription: why,
  });
  expect(Object.keys(release.ios.entitlements)).toEqual([
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
});

test('the barcode library is left out', () => {
  const key = 'expo.camera.barcode-scanner-enabled';
  expect(release.ios.podfileProperties[key]).toBe('false');
  expect(release.android.gradleProperties).toContainEqual({ type: 'property', key, value: 'false' });
});
