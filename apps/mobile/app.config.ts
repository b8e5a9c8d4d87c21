import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAppDelegate, withDangerousMod, withEntitlementsPlist } from 'expo/config-plugins';
import { version } from '../../package.json';

const APP_ID = 'com.example.servicedispatch';
const DARK = '#111827';
const CATALOGUES_FOLDER = '../../packages/domain/generated';
/** What iOS says when it asks. Android words its own dialogs. */
const PERMISSION_TEXTS = {
  NSLocationWhenInUseUsageDescription:
    /*i18n*/ 'While you are on a visit, your position is shared with your dispatcher. It is never recorded between visits.',
  NSMotionUsageDescription: /*i18n*/ 'Service Dispatch does not read your motion activity.',
  NSLocalNetworkUsageDescription: /*i18n*/ 'To reach your dispatch server on this network.',
};

/** A file, because EAS, Xcode and Android Studio all read this config without the user's shell. */
const SETTINGS_FILE = 'build-settings.json';
const MAP_KEYS = { android: 'GOOGLE_MAPS_ANDROID_KEY', ios: 'GOOGLE_MAPS_IOS_KEY' } as const;
const SETTING_NAMES = [
  ...(['APP_ID', 'SERVER_URL', 'ALLOW_PLAIN_HTTP', 'SENTRY_DSN'] as const),
  ...(['BUILD_NUMBER', 'EAS_PROJECT_ID'] as const),
  ...Object.values(MAP_KEYS),
];
const PLATFORMS = ['android', 'ios'] as const;

type Settings = Partial<Record<(typeof SETTING_NAMES)[number], string>>;

function readJson(file: string): Record<string, unknown> | undefined {
  try {
    return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined;
  } catch (error) {
    throw new Error(`Cannot read ${file}: ${(error as Error).message}`);
  }
}

/** The environment overrides the file. */
function readSettings(projectRoot: string): Settings {
  const stored = readJson(path.join(projectRoot, SETTINGS_FILE)) ?? {};
  const unknown = Object.keys(stored).find((key) => !SETTING_NAMES.some((name) => name === key));
  if (unknown) throw new Error(`${SETTINGS_FILE} has no setting called ${unknown}`);
  return Object.fromEntries(
    SETTING_NAMES.map((name) => [
      name,
      process.env[name]?.trim() || String(stored[name] ?? '').trim() || undefined,
    ]),
  );
}

/** Both stores refuse a number that they have seen. Minutes since 2026 rise with every build. */
function buildNumberFrom({ BUILD_NUMBER }: Settings): number {
  if (!BUILD_NUMBER) return Math.floor((Date.now() - Date.UTC(2026, 0)) / 60_000);
  if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER))
    throw new Error(`BUILD_NUMBER must be a whole number, but is "${BUILD_NUMBER}"`);
  return Number(BUILD_NUMBER);
}

/** The permission texts in each language, from the catalogues that the build has compiled. */
function localesFrom(folder: string): ExpoConfig['locales'] {
  const locales = (existsSync(folder) ? readdirSync(folder) : []).map((file) => {
    const messages = readJson(path.join(folder, file))?.messages as Record<string, string[]>;
    const texts = Object.entries(PERMISSION_TEXTS).map(([key, english]) => {
      const text = messages[english]?.[0] ?? english;
      // Expo writes it between quotation marks as it is.
      return [key, JSON.stringify(text).slice(1, -1)];
    });
    return [path.basename(file, '.json'), { ios: Object.fromEntries(texts) }];
  });
  return Object.fromEntries(locales);
}

/** Where a generated native project keeps what the app will be told about its build. */
const recordFile = (projectRoot: string, platform: string): string =>
  path.join(projectRoot, platform, 'built-with.json');

/**
 * Runs only while a native project is generated, so the browser app and the tests need no settings.
 * The record keeps the app in step with that project, whatever later reads this config: an app that
 * believes in a map key which its manifest lacks crashes.
 */
function withSettingsCheck(config: ExpoConfig, settings: Settings, record: object): ExpoConfig {
  for (const platform of PLATFORMS) {
    config = withDangerousMod(config, [
      platform,
      (mod) => {
        const required = ['APP_ID', 'SERVER_URL', MAP_KEYS[platform]] as const;
        const missing = required.filter((name) => !settings[name]);
        if (missing.length > 0) {
          throw new Error(
            `Set ${missing.join(', ')} in apps/mobile/${SETTINGS_FILE}, then run "npx expo prebuild --clean" again. "none" builds with no server address or no map`,
          );
        }
        writeFileSync(recordFile(mod.modRequest.projectRoot, platform), JSON.stringify(record));
        return mod;
      },
    ]);
  }
  return config;
}

/** Notifications are local. With the push entitlement, a free Apple account could not sign. */
function withoutRemotePush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (withPlist) => {
    delete withPlist.modResults['aps-environment'];
    return withPlist;
  });
}

const END_OF_LAUNCH = '    return super.application(application, didFinishLaunchingWithOptions:';
const BACKGROUND_START = `#if !DEBUG
    // A launch for the background poll connects no scene, so nothing else would start JavaScript.
    DispatchQueue.main.asyncAfter(deadline: .now() + 2) {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: nil,
          bundleConfiguration: factory.bundleConfiguration,
          // In a release build the factory's own and the default are nil, which is not allowed here.
          devMenuConfiguration: RCTDevMenuConfiguration())
      }
    }
#endif

`;

/** A scene that connects later reuses the running host. Debug builds leave it to the dev launcher. */
function withBackgroundStart(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(END_OF_LAUNCH))
      throw new Error("Expo's AppDelegate has changed: update withBackgroundStart");
    if (!contents.includes(BACKGROUND_START))
      mod.modResults.contents = contents.replace(END_OF_LAUNCH, BACKGROUND_START + END_OF_LAUNCH);
    return mod;
  });
}

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const settings = readSettings(projectRoot);
  const setting = (name: keyof Settings): string | undefined =>
    settings[name] === 'none' ? undefined : settings[name];
  const appId = setting('APP_ID') ?? APP_ID;
  const serverUrl = setting('SERVER_URL');
  const androidMapKey = setting(MAP_KEYS.android);
  const iosMapKey = setting(MAP_KEYS.ios);
  const allowsPlainHttp = ['1', 'true'].includes(setting('ALLOW_PLAIN_HTTP') ?? '');
  const easProjectId = setting('EAS_PROJECT_ID');
  const buildNumber = buildNumberFrom(settings);

  if (serverUrl && !/^https?:\/\/\S+$/.test(serverUrl)) {
    throw new Error(`SERVER_URL must start with https://, but is "${serverUrl}"`);
  }
  if (serverUrl?.startsWith('http://') && !allowsPlainHttp) {
    throw new Error('Phones refuse a plain http:// SERVER_URL unless ALLOW_PLAIN_HTTP=1 is set');
  }

  const forApp = {
    serverUrl,
    sentryDsn: setting('SENTRY_DSN'),
    hasMapKey: { android: Boolean(androidMapKey), ios: Boolean(iosMapKey) },
  };
  const records = PLATFORMS.map((name) => [name, readJson(recordFile(projectRoot, name))]);
  const config: ExpoConfig = {
    name: 'Service Dispatch',
    slug: 'service-dispatch',
    scheme: 'servicedispatch',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    locales: localesFrom(path.join(projectRoot, CATALOGUES_FOLDER)),
    experiments: { baseUrl: '/app' },
    web: { bundler: 'metro', output: 'single', lang: 'en' },
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Local networking lets a development build reach its bundler. iOS ignores the first key
        // when the second is present, so only one is given.
        NSAppTransportSecurity: allowsPlainHttp
          ? { NSAllowsArbitraryLoads: true }
          : { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        NSLocalNetworkUsageDescription: PERMISSION_TEXTS.NSLocalNetworkUsageDescription,
        CFBundleAllowMixedLocalizations: true,
      },
    },
    android: {
      package: appId,
      versionCode: buildNumber,
      adaptiveIcon: {
        foregroundImage: './assets/mark.png',
        monochromeImage: './assets/mark.png',
        backgroundColor: DARK,
      },
      // A restored backup would send another phone's outbox a second time.
      allowBackup: false,
      // Without it, expo-task-manager crashes on the first location fix.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      [
        'expo-location',
        {
          locationWhenInUsePermission: PERMISSION_TEXTS.NSLocationWhenInUseUsageDescription,
          // A visit always starts in the foreground, so "Always" is never asked for.
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // Never shown, but the library links CoreMotion and the store then demands the text.
          motionUsagePermission: PERMISSION_TEXTS.NSMotionUsageDescription,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: './assets/notification-icon.png',
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: '#2563EB' }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        { image: './assets/mark.png', imageWidth: 240, backgroundColor: DARK },
      ],
      [
        'expo-build-properties',
        // An app built with Xcode 27 does not launch without scenes.
        { android: { usesCleartextTraffic: allowsPlainHttp }, ios: { enableSceneSupport: true } },
      ],
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: androidMapKey, iosGoogleMapsApiKey: iosMapKey },
      ],
      'expo-background-task',
    ],
    extra: {
      ...forApp,
      ...Object.fromEntries(records),
      ...(easProjectId && { eas: { projectId: easProjectId } }),
    },
  };
  return withSettingsCheck(withBackgroundStart(withoutRemotePush(config)), settings, forApp);
}
