import { execFileSync } from 'node:child_process';

interface Element {
  $: Record<string, string>;
}

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const property = (key: string): string =>
  android.gradleProperties.find((item: { key?: string }) => item.key === key).value;

function permissions(removed: boolean): string[] {
  return manifest['uses-permission']
    .filter(({ $ }: Element) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }: Element) => $['android:name']!.replace('android.permission.', ''))
    .sort();
}

test('the app has its own identity and no hosted build service', () => {
  expect(config).toMatchObject({
    name: 'Next Bugle',
    scheme: 'nextbugle',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: 'com.nextbugle.app' },
    android: { package: 'com.nextbugle.app' },
    web: { bundler: 'metro', output: 'single' },
    experiments: { typedRoutes: true },
  });
  expect(config).not.toHaveProperty('extra.eas');
});

test('iOS explains both permissions in our words', () => {
  expect(ios.infoPlist.NSMicrophoneUsageDescription).toMatch(/^Next Bugle .* no audio/);
  expect(ios.infoPlist.NSSpeechRecognitionUsageDescription).toMatch(/^Next Bugle .* into text/);
});

test('Android asks only for what the app uses, and refuses what libraries add', () => {
  expect(permissions(false)).toEqual(['ACCESS_NETWORK_STATE', 'INTERNET', 'RECORD_AUDIO', 'VIBRATE']);
  expect(permissions(true)).toEqual([
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('records leave an Android phone by neither backup, transfer nor cleartext', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
    'android:usesCleartextTraffic': 'false',
  });
});

test("Android's storage holds far more than 6 MB", () => {
  expect(Number(property('AsyncStorage_db_size_in_MB'))).toBeGreaterThanOrEqual(100);
});

test('R8 is told to strip the debug log from release builds', () => {
  const [, options] = config.plugins.find(([name]: [string]) => name === 'expo-build-properties');
  expect(property('android.enableMinifyInReleaseBuilds')).toBe('true');
  expect(options.android.extraProguardRules).toMatch(
    /-assumenosideeffects class android\.util\.Log {[^}]* d\(\.\.\.\)/,
  );
});
