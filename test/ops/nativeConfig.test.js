// The Info.plist, entitlements and Android manifest that a native build would get.
import { execFileSync } from 'node:child_process';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const introspected = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env, stdio: 'pipe' });
const { ios, android } = JSON.parse(introspected)._internal.modResults;

test('iOS gets a scene manifest and the background task, and no entitlement that a free account cannot sign', () => {
  expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  expect(ios.entitlements).toEqual({});
});

test('iOS asks only for the local network and for location while in use', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual(['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
});

test('Android asks for nothing that the app does not use', () => {
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE']);
});
