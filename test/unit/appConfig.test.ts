import { execSync } from 'node:child_process';

// The native project files as prebuild would generate them.
const { android, ios } = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

function listNames(elements, isRemoved) {
  return elements
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].split('.').at(-1))
    .sort();
}

test('Android asks only for the camera, the internet and vibration', () => {
  expect(listNames(manifest['uses-permission'], false)).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
});

test('Android cloud backup is off', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test("ML Kit's telemetry components are removed", () => {
  expect(listNames([...application.service, ...application.receiver], true)).toEqual([
    'AlarmManagerSchedulerBroadcastReceiver',
    'JobInfoSchedulerService',
    'TransportBackendDiscovery',
  ]);
});

test("Android's storage cap is raised above the default of 6 MB", () => {
  const { value } = android.gradleProperties.find(
    ({ key }) => key === 'AsyncStorage_db_size_in_MB',
  );
  expect(Number(value)).toBeGreaterThan(6);
});

test('iOS asks only for the camera', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSCameraUsageDescription',
  ]);
});
