import { execFileSync } from 'node:child_process';
import path from 'node:path';

const SETTINGS = [
  ...['APP_ID', 'SERVER_URL', 'ALLOW_PLAIN_HTTP', 'SENTRY_DSN', 'EAS_PROJECT_ID'],
  ...['GOOGLE_MAPS_ANDROID_KEY', 'GOOGLE_MAPS_IOS_KEY'],
];

type Element = { $: Record<string, string> };

/** What Expo would write into the native projects. */
function introspect(settings: Record<string, string> = {}) {
  const unset = Object.fromEntries(SETTINGS.map((name) => [name, '']));
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, ...unset, ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
  const { extra, _internal } = JSON.parse(output.toString());
  const { android, ios } = _internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissions = (manifest['uses-permission'] as Element[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']!.replace('android.permission.', ''));
  const mapKey = (application['meta-data'] as Element[]).find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
  )?.$['android:value'];
  return { extra, ios, application, permissions, mapKey };
}

describe('a build with no settings', () => {
  let build: ReturnType<typeof introspect>;
  beforeAll(() => void (build = introspect()));

  test('may track in a foreground service on Android, and asks for nothing else', () => {
    expect(build.permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
    expect(build.application.$['android:allowBackup']).toBe('false');
  });

  test('may track and poll in the background on iOS, says why, and asks for nothing else', () => {
    const { infoPlist, entitlements } = build.ios;
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'processing']));
    expect(infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/on a visit/);
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
    expect(entitlements).toEqual({});
  });

  test('opens invite links on both', () => {
    expect(JSON.stringify(build.application.activity)).toContain('"servicedispatch"');
    expect(build.ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('servicedispatch');
  });

  test('refuses plain HTTP, and knows of no map key, server or Sentry address', () => {
    expect(build.application.$['android:usesCleartextTraffic']).toBe('false');
    expect(build.ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    expect(build.mapKey).toBeUndefined();
    expect(build.extra).toEqual({ hasMapKey: { android: false, ios: false } });
  });
});

test('settings come from the environment', () => {
  const { extra, ios, application, mapKey } = introspect({
    APP_ID: 'com.example.shop',
    SERVER_URL: 'http://dispatch.example.com',
    ALLOW_PLAIN_HTTP: '1',
    SENTRY_DSN: 'https://key@sentry.example.com/1',
    GOOGLE_MAPS_ANDROID_KEY: 'android-key',
    GOOGLE_MAPS_IOS_KEY: 'ios-key',
  });
  expect(extra).toEqual({
    serverUrl: 'http://dispatch.example.com',
    sentryDsn: 'https://key@sentry.example.com/1',
    hasMapKey: { android: true, ios: true },
  });
  expect([mapKey, ios.infoPlist.GMSApiKey]).toEqual(['android-key', 'ios-key']);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('com.example.shop');
  expect(application.$['android:usesCleartextTraffic']).toBe('true');
});

test('a server address that phones would refuse stops the build', () => {
  expect(() => introspect({ SERVER_URL: 'http://dispatch.example.com' })).toThrow(
    'unless ALLOW_PLAIN_HTTP=1',
  );
});
