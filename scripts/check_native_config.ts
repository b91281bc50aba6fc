/** Generates the iOS and Android projects in a temporary copy, and checks what the stores read. */
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, ROOT_DIRECTORY, runExpo, SERVER_HOST } from './run_expo';

const CONFIGURATION_PATHS = [
  'app.config.ts',
  'assets',
  'package.json',
  'server/src/domain',
  'src/theme',
  'tsconfig.json',
];

const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE'];
const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  // The development client's; a build phase removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const projectDirectory = createTemporaryDirectory();

function generateProjects(): void {
  for (const relativePath of CONFIGURATION_PATHS) {
    cpSync(path.join(ROOT_DIRECTORY, relativePath), path.join(projectDirectory, relativePath), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), (match) => match[1] ?? '').sort();
}

function assertContains(relativePath: string, fragments: string[]): void {
  const text = readProjectFile(relativePath);
  for (const fragment of fragments) {
    assert.ok(text.includes(fragment), `${relativePath} does not contain ${fragment}`);
  }
}

function assertExists(relativePath: string): void {
  assert.ok(existsSync(path.join(projectDirectory, relativePath)), `${relativePath} is missing`);
}

function checkAndroidProject(): void {
  const manifestPath = 'android/app/src/main/AndroidManifest.xml';
  // A blocked permission has a further attribute, `tools:node="remove"`.
  const permissionPattern =
    /<uses-permission android:name="(?:android\.permission\.)?([^"]+)"(?![^>]*"remove")/g;
  assert.deepEqual(
    listMatches(readProjectFile(manifestPath), permissionPattern),
    EXPECTED_ANDROID_PERMISSIONS,
  );
  assertContains(manifestPath, [
    'android:allowBackup="false"',
    'android:autoVerify="true"',
    'android:scheme="vitrine"',
    `android:host="${SERVER_HOST}" android:pathPrefix="/c/"`,
    `android:host="${SERVER_HOST}" android:pathPrefix="/invites/"`,
  ]);
  assertContains('android/app/src/main/res/values/strings.xml', [
    'name="ExpoLocalization_supportsRTL" translatable="false">false<',
  ]);
  assertContains('android/app/build.gradle', ["applicationId 'app.vitrine'"]);
  assertContains('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml', ['<monochrome']);
  assertExists('android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png');
  assertExists('android/app/src/main/res/drawable-xxhdpi/notification_icon.png');
}

function checkIosProject(): void {
  const infoPath = 'ios/Vitrine/Info.plist';
  const info = readProjectFile(infoPath);
  assert.deepEqual(listMatches(info, /<key>(\w+UsageDescription)</g), EXPECTED_USAGE_DESCRIPTIONS);
  assert.doesNotMatch(info, /Allow \$\(PRODUCT_NAME\)/, 'A usage description is a default text.');
  assertContains(infoPath, ['<string>vitrine</string>', 'ITSAppUsesNonExemptEncryption']);
  assertContains('ios/Vitrine/Vitrine.entitlements', [
    'aps-environment',
    `applinks:${SERVER_HOST}`,
    `webcredentials:${SERVER_HOST}`,
  ]);
  assertContains('ios/Vitrine.xcodeproj/project.pbxproj', ['"app.vitrine"']);
  assertContains('ios/Vitrine/SplashScreen.storyboard', ['SplashScreenLogo']);
  assertExists('ios/Vitrine/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');
}

generateProjects();
checkAndroidProject();
checkIosProject();
console.log('The generated iOS and Android projects are as expected.');
