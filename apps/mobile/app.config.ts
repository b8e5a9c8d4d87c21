import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APP_ID = 'com.example.servicedispatch';
const DARK = '#111827';
const LOCATION_REASON =
  'While you are on a visit, your position is shared with your dispatcher. It is never recorded between visits.';

const setting = (name: string): string | undefined => process.env[name]?.trim() || undefined;

/** Notifications are local. With the push entitlement, a free Apple account could not sign. */
function withoutRemotePush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (withPlist) => {
    delete withPlist.modResults['aps-environment'];
    return withPlist;
  });
}

export default function appConfig(): ExpoConfig {
  const appId = setting('APP_ID') ?? APP_ID;
  const serverUrl = setting('SERVER_URL');
  const androidMapKey = setting('GOOGLE_MAPS_ANDROID_KEY');
  const iosMapKey = setting('GOOGLE_MAPS_IOS_KEY');
  const allowsPlainHttp = setting('ALLOW_PLAIN_HTTP') === '1';
  const easProjectId = setting('EAS_PROJECT_ID');

  if (serverUrl && !/^https?:\/\/\S+$/.test(serverUrl)) {
    throw new Error(`SERVER_URL must start with https://, but is "${serverUrl}"`);
  }
  if (serverUrl?.startsWith('http://') && !allowsPlainHttp) {
    throw new Error('Phones refuse a plain http:// SERVER_URL unless ALLOW_PLAIN_HTTP=1 is set');
  }

  return withoutRemotePush({
    name: 'Service Dispatch',
    slug: 'service-dispatch',
    scheme: 'servicedispatch',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    experiments: { baseUrl: '/app' },
    web: { bundler: 'metro', output: 'single', lang: 'en', favicon: './assets/favicon.png' },
    ios: {
      bundleIdentifier: appId,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowsPlainHttp },
        NSLocalNetworkUsageDescription: 'To reach your dispatch server on this network.',
      },
    },
    android: {
      package: appId,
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
          locationWhenInUsePermission: LOCATION_REASON,
          // A visit always starts in the foreground, so "Always" is never asked for.
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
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
      ['expo-build-properties', { android: { usesCleartextTraffic: allowsPlainHttp } }],
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: androidMapKey, iosGoogleMapsApiKey: iosMapKey },
      ],
      'expo-background-task',
    ],
    extra: {
      serverUrl,
      sentryDsn: setting('SENTRY_DSN'),
      hasMapKey: { android: Boolean(androidMapKey), ios: Boolean(iosMapKey) },
      ...(easProjectId && { eas: { projectId: easProjectId } }),
    },
  });
}
