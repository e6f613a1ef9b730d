/** Generates both native projects in a temporary directory and checks their configuration. Compiles nothing. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];
const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const MODULE_DIRECTORY = 'modules/next-prayer/android/src/main';
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];
const EXPECTED_IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription'];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'deemah-prebuild-'));

function resolvePath(relativePath: string): string {
  return path.join(projectDirectory, relativePath);
}

function runNpx(...args: string[]): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync('npx', args, { cwd: projectDirectory, env, encoding: 'utf8' });
}

function assertFileContains(relativePath: string, ...patterns: (string | RegExp)[]): void {
  const text = readFileSync(resolvePath(relativePath), 'utf8');
  for (const pattern of patterns) {
    const isFound = typeof pattern === 'string' ? text.includes(pattern) : pattern.test(text);
    assert.ok(isFound, `${relativePath} does not contain ${pattern}`);
  }
}

async function checkAndroidApp(): Promise<void> {
  const manifestPath = resolvePath(APP_MANIFEST_PATH);
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = (androidManifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assertFileContains(APP_MANIFEST_PATH, 'ACCESS_FINE_LOCATION" android:maxSdkVersion="30"');

  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest).$;
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.equal(attributes['android:supportsRtl'], 'true');
  assertFileContains('android/app/src/main/res/xml/data_extraction_rules.xml', '<device-transfer>');
  assertFileContains(
    'android/app/src/main/res/values/strings.xml',
    /ExpoLocalization_supportsRTL[^>]*>false/,
  );
  assertFileContains('android/app/src/main/res/values-b+ar/strings.xml', 'ديمة');
  assertFileContains('android/gradle.properties', 'AsyncStorage_db_size_in_MB=', 'android.minSdkVersion=26');
}

function checkAndroidTelemetry(): void {
  assertFileContains(
    APP_MANIFEST_PATH,
    'firebase_messaging_auto_init_enabled" android:value="false"',
    'firebase_data_collection_default_enabled" android:value="false"',
    'TransportBackendDiscovery" tools:node="remove"',
    'com.google.mlkit.vision.DEPENDENCIES" tools:node="remove"',
    'BIND_GET_INSTALL_REFERRER_SERVICE" tools:node="remove"',
    'expo.modules.updates.ENABLED" android:value="false"',
  );
}

/** Gradle merges the module's manifest into the app's, so the module only has to be linked. */
async function checkAndroidModule(): Promise<void> {
  const linkedModules = runNpx('expo-modules-autolinking', 'resolve', '--platform', 'android', '--json');
  assert.ok(
    linkedModules.includes('app.deemah.nextprayer.NextPrayerModule'),
    'NextPrayerModule is not linked',
  );

  const manifestPath = `${MODULE_DIRECTORY}/AndroidManifest.xml`;
  assertFileContains(manifestPath, 'APPWIDGET_UPDATE', 'BOOT_COMPLETED');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(resolvePath(manifestPath));
  const receivers = manifest.application?.[0]?.receiver ?? [];
  assert.equal(receivers.length, 3);
  for (const { $ } of receivers) {
    const className = path.extname($['android:name']).slice(1);
    assertFileContains(`${MODULE_DIRECTORY}/java/app/deemah/nextprayer/Receivers.kt`, `class ${className} `);
    assert.equal($['android:exported'], 'false', `${className} is exported`);
  }
}

function checkIosApp(): void {
  assertFileContains(
    'ios/Deemah/Info.plist',
    /NSSupportsLiveActivities<\/key>\s*<true/,
    /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/,
    /ExpoLocalization_supportsRTL<\/key>\s*<false/,
    'com.expo.modules.backgroundtask.processing',
  );
  const permissions = readFileSync(resolvePath('ios/Deemah/Info.plist'), 'utf8')
    .match(/NS\w+UsageDescription\w*/g)
    // expo-dev-client adds this key, and removes it from release builds.
    ?.filter((key) => key !== 'NSLocalNetworkUsageDescription');
  assert.deepEqual(permissions?.sort(), EXPECTED_IOS_PERMISSIONS);
  for (const language of ['ar', 'en']) {
    assertFileContains(
      `ios/Deemah/Supporting/${language}.lproj/InfoPlist.strings`,
      'CFBundleDisplayName',
      ...EXPECTED_IOS_PERMISSIONS,
    );
  }
  assert.ok(existsSync(resolvePath('ios/Deemah/silence.wav')), 'silence.wav is not in the iOS project');
}

function checkIosWidgetTarget(): void {
  assertFileContains('ios/Deemah.xcodeproj/project.pbxproj', 'ExpoWidgetsTarget.appex');
  assertFileContains(
    'ios/ExpoWidgetsTarget/index.swift',
    'HomeScreenWidget()',
    'LockScreenWidget()',
    'WidgetLiveActivity()',
  );
  assertFileContains('ios/ExpoWidgetsTarget/HomeScreenWidget.swift', '.systemSmall', '.systemMedium');
  assertFileContains(
    'ios/ExpoWidgetsTarget/LockScreenWidget.swift',
    '.accessoryInline',
    '.accessoryCircular',
    '.accessoryRectangular',
  );
  for (const target of ['Deemah', 'ExpoWidgetsTarget']) {
    assertFileContains(`ios/${target}/${target}.entitlements`, 'group.app.deemah.mobile');
  }
}

async function checkPrebuild(): Promise<void> {
  try {
    for (const input of PREBUILD_INPUTS) cpSync(input, resolvePath(input), { recursive: true });
    symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'));
    runNpx('expo', 'prebuild', '--no-install');
    await checkAndroidApp();
    checkAndroidTelemetry();
    await checkAndroidModule();
    checkIosApp();
    checkIosWidgetTarget();
    console.log('The generated Android and iOS projects have the expected configuration.');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkPrebuild();
