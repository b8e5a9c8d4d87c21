import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY = path.join(__dirname, '../../../..');
const home = mkdtempSync(path.join(tmpdir(), 'dispatch-phone-build-'));
afterAll(() => rmSync(home, { recursive: true }));

type Settings = Record<string, string>;
type Element = { $: Record<string, string> };

/** A copy of the app's configuration, away from this checkout's own settings and native projects. */
function newProject(settings?: Settings) {
  const root = mkdtempSync(path.join(home, 'checkout-'));
  for (const file of [
    'package.json',
    'apps/mobile/package.json',
    'apps/mobile/app.config.ts',
    'apps/mobile/assets',
  ])
    cpSync(path.join(REPOSITORY, file), path.join(root, file), { recursive: true });
  for (const folder of ['node_modules', 'apps/mobile/node_modules'])
    if (existsSync(path.join(REPOSITORY, folder)))
      symlinkSync(path.join(REPOSITORY, folder), path.join(root, folder));
  const project = path.join(root, 'apps/mobile');
  if (settings) writeFileSync(path.join(project, 'build-settings.json'), JSON.stringify(settings));
  return project;
}

function expo(project: string, command: string, env: Settings = {}) {
  const basics = { PATH: process.env.PATH, HOME: home };
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...command.split(' ')], {
    cwd: project,
    env: { ...basics, ...env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

/** What Expo would write into the native projects. */
function introspect(env: Settings = {}, project = newProject()) {
  const output = expo(project, 'config --type introspect --json', env);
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
    ).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
    expect(entitlements).toEqual({});
  });

  test('is numbered by the minute, so that each upload has a higher number', () => {
    const builtAt = Date.UTC(2026, 0) + Number(build.ios.infoPlist.CFBundleVersion) * 60_000;
    expect(Math.abs(Date.now() - builtAt)).toBeLessThan(60 * 60_000);
  });

  test('opens invite links on both', () => {
    expect(JSON.stringify(build.application.activity)).toContain('"servicedispatch"');
    expect(build.ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('servicedispatch');
  });

  test('refuses plain HTTP beyond a development machine, and knows of no map key, server or Sentry address', () => {
    expect(build.application.$['android:usesCleartextTraffic']).toBe('false');
    expect(build.ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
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
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
});

test('a server address that phones would refuse stops the build', () => {
  expect(() => introspect({ SERVER_URL: 'http://dispatch.example.com' })).toThrow(
    'unless ALLOW_PLAIN_HTTP=1',
  );
});

test('a mistyped setting is named', () => {
  expect(() => introspect({}, newProject({ SERVER_ULR: 'none' }))).toThrow(
    'no setting called SERVER_ULR',
  );
});

test('a native project is not generated without its settings', () => {
  expect(() =>
    expo(newProject({ APP_ID: 'com.example.shop' }), 'prebuild --no-install -p ios'),
  ).toThrow('Set SERVER_URL, GOOGLE_MAPS_IOS_KEY in apps/mobile/build-settings.json');
});

describe('generated native projects', () => {
  const SERVER_URL = 'https://dispatch.example.com';
  const stored = { APP_ID: 'com.example.shop', BUILD_NUMBER: '42', GOOGLE_MAPS_IOS_KEY: 'none' };
  let project: string;
  const read = (file: string) => readFileSync(path.join(project, file), 'utf8');
  beforeAll(() => {
    project = newProject(stored);
    const catalogues = path.join(project, '../../packages/domain/generated');
    const messages = { 'To reach your dispatch server on this network.': ['Para el "servidor".'] };
    mkdirSync(catalogues, { recursive: true });
    writeFileSync(path.join(catalogues, 'es.json'), JSON.stringify({ messages }));
    expo(project, 'prebuild --no-install', { SERVER_URL, GOOGLE_MAPS_ANDROID_KEY: 'android-key' });
  });

  test('carry the build number and the map key', () => {
    expect(read('android/app/build.gradle')).toMatch(/versionCode 42\n/);
    expect(read('android/app/src/main/AndroidManifest.xml')).toContain('"android-key"');
    expect(read('ios/ServiceDispatch/Info.plist')).toMatch(/CFBundleVersion<\/key>\s*<string>42</);
    expect(read('ios/ServiceDispatch/Info.plist')).not.toContain('GMSApiKey');
  });

  test('launch in a scene on iOS, and start JavaScript for a launch that has none', () => {
    expect(read('ios/ServiceDispatch/Info.plist')).toContain('EXExpoAppSceneDelegate');
    expect(read('ios/ServiceDispatch/AppDelegate.swift')).toMatch(
      /ExpoReactNativeFactoryProvider[^]*let factory[^]*connectedScenes.isEmpty[^]*initializeReactHost/,
    );
    // The default is nil in a release build (RCTDevMenu.mm), and Swift traps on that.
    expect(read('ios/ServiceDispatch/AppDelegate.swift')).toContain(
      'devMenuConfiguration: RCTDevMenuConfiguration())',
    );
  });

  test('ask for permissions in the languages of the catalogues, or else in English', () => {
    const texts = read('ios/ServiceDispatch/Supporting/es.lproj/InfoPlist.strings');
    expect(texts).toContain('NSLocalNetworkUsageDescription = "Para el \\"servidor\\".";');
    expect(texts).toContain('NSLocationWhenInUseUsageDescription = "While you are on a visit');
  });

  test('keep their settings when an IDE reads the config with other ones', () => {
    const { extra } = introspect({ GOOGLE_MAPS_IOS_KEY: 'added-later' }, project);
    const generatedWith = { serverUrl: SERVER_URL, hasMapKey: { android: true, ios: false } };
    expect(extra).toMatchObject({ android: generatedWith, ios: generatedWith });
  });
});
