import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

type ModResults = {
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
  };
};

function introspectNativeConfig(): ModResults {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      encoding: 'utf8',
    },
  );
  return (JSON.parse(json) as { _internal: { modResults: ModResults } })._internal.modResults;
}

const { ios, android } = introspectNativeConfig();

describe('iOS', () => {
  it('has the time-sensitive entitlement and no push entitlement', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('runs in the background for audio and Bluetooth only', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio', 'bluetooth-central']);
  });

  // expo-dev-launcher adds the local network key and strips it from release builds.
  it('has usage descriptions for Bluetooth and the development launcher only', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it("includes stored data in the user's backup", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const permissions = [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map(({ $ }) => $);

  function findPermission(name: string): object | undefined {
    return permissions.find((permission) => permission['android:name'] === name);
  }

  it('requests only the permissions that the app uses', () => {
    const names = permissions
      .filter((permission) => permission['tools:node'] !== 'remove')
      .map((permission) => permission['android:name'].replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET', // Development builds only: see withoutReleaseInternet.
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it.each([
    ['android.permission.ACCESS_COARSE_LOCATION', '30'],
    ['android.permission.ACCESS_FINE_LOCATION', '30'],
    ['android.permission.BLUETOOTH', '30'],
    ['android.permission.BLUETOOTH_ADMIN', '30'],
    ['android.permission.SCHEDULE_EXACT_ALARM', '32'],
  ])('requests %s up to API %s', (name, maxSdkVersion) => {
    expect(findPermission(name)).toMatchObject({
      'android:maxSdkVersion': maxSdkVersion,
      'tools:node': 'replace',
    });
  });

  it('declares that Bluetooth scans never derive a location', () => {
    expect(findPermission('android.permission.BLUETOOTH_SCAN')).toMatchObject({
      'android:usesPermissionFlags': 'neverForLocation',
    });
  });

  it.each([
    'android.permission.READ_APP_BADGE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('stops libraries from merging in %s', (name) => {
    expect(findPermission(name)).toMatchObject({ 'tools:node': 'remove' });
  });

  it('declares a foreground service for playback only', () => {
    const services = manifest.application?.[0]?.service ?? [];

    expect(services.map(({ $ }) => $['android:foregroundServiceType'])).toEqual(['mediaPlayback']);
  });

  it('raises the AsyncStorage database limit to 64 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });
});
