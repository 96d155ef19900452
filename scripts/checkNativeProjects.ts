import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import kotlinGrammar from '@ast-grep/lang-kotlin';
import swiftGrammar from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { AndroidConfig } from 'expo/config-plugins';

import { runExpoCli } from './runExpoCli';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const APPLICATION_ID = 'app.storey.timer';

const EXPECTED_MODULE_CLASSES = {
  apple: ['ScreenLockModule', 'StoreBillingModule'],
  android: ['app.storey.screenlock.ScreenLockModule', 'app.storey.storebilling.StoreBillingModule'],
};

/** Gradle merges in the permissions of libraries later; docs/billing-and-release.md lists them. */
const EXPECTED_APP_PERMISSIONS = [
  { 'android:name': 'android.permission.INTERNET' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.VIBRATE' },
];

const LANGUAGE_BY_EXTENSION: Record<string, string> = { '.kt': 'kotlin', '.swift': 'swift' };

/** Prebuild writes to its project directory, so it runs on a copy of its inputs. */
function generateNativeProjects(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpoCli('expo', ['prebuild', '--no-install'], projectDirectory);
}

/** Ignores whitespace, so that a fragment can span lines. */
function assertFileContains(filePath: string, expectedFragments: string[]): void {
  const removeWhitespace = (text: string): string => text.replaceAll(/\s/g, '');
  const contents = removeWhitespace(readFileSync(filePath, 'utf8'));
  for (const fragment of expectedFragments) {
    assert(contents.includes(removeWhitespace(fragment)), `${filePath} lacks ${fragment}`);
  }
}

async function checkAndroidProject(appDirectory: string): Promise<void> {
  const manifestPath = path.join(appDirectory, 'src/main/AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const requestedPermissions = (manifest['uses-permission'] ?? [])
    .map((permission) => ({ ...permission.$ }))
    .filter((attributes) => attributes['tools:node'] !== 'remove');
  assert.deepEqual(requestedPermissions, EXPECTED_APP_PERMISSIONS);

  assertFileContains(manifestPath, [
    'android:allowBackup="false"',
    '|navigation|density|fontScale',
    'android:screenOrientation="portrait"',
    'notifications.default_notification_icon" android:resource="@drawable/notification_icon"',
  ]);
  assertFileContains(path.join(appDirectory, 'build.gradle'), [
    `applicationId '${APPLICATION_ID}'`,
  ]);
  assertFileContains(path.join(appDirectory, 'src/main/res/values/strings.xml'), [
    '<string name="ExpoLocalization_supportsRTL" translatable="false">false</string>',
  ]);
  assertFileContains(path.join(appDirectory, 'src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), [
    '<monochrome',
  ]);
}

function checkIosProject(iosDirectory: string): void {
  const infoPlistPath = path.join(iosDirectory, 'Storey/Info.plist');
  assertFileContains(infoPlistPath, [
    '<key>UIApplicationSceneManifest</key>',
    '<key>ITSAppUsesNonExemptEncryption</key> <false/>',
    '<key>ExpoLocalization_supportsRTL</key> <false/>',
    '<key>UIUserInterfaceStyle</key> <string>Automatic</string>',
  ]);
  assert.doesNotMatch(
    readFileSync(infoPlistPath, 'utf8'),
    /Landscape|UIBackgroundModes|UsageDescription/,
    'Info.plist declares a landscape orientation, a background mode or a permission.',
  );
  assert.doesNotMatch(
    readFileSync(path.join(iosDirectory, 'Storey/Storey.entitlements'), 'utf8'),
    /<key>/,
    'Storey.entitlements must be empty: the app needs no capability, including push.',
  );
  assertFileContains(path.join(iosDirectory, 'Storey.xcodeproj/project.pbxproj'), [
    `PRODUCT_BUNDLE_IDENTIFIER = "${APPLICATION_ID}";`,
    'TARGETED_DEVICE_FAMILY = "1";',
  ]);
}

function checkAutolinking(projectDirectory: string): void {
  for (const [platform, classNames] of Object.entries(EXPECTED_MODULE_CLASSES)) {
    const resolution = runExpoCli(
      'expo-modules-autolinking',
      ['resolve', '--platform', platform, '--json'],
      projectDirectory,
    );
    for (const className of classNames) {
      assert(resolution.includes(`"${className}"`), `${className} is not linked on ${platform}.`);
    }
  }
}

/** The parser recovers from an error with an ERROR node, or with an empty node for a missing token. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [node];
  }
  return node.children().flatMap(findSyntaxErrors);
}

/** Returns the number of files checked. */
function checkNativeSyntax(modulesDirectory: string): number {
  registerDynamicLanguage({ kotlin: kotlinGrammar, swift: swiftGrammar });
  let fileCount = 0;
  for (const relativePath of readdirSync(modulesDirectory, { encoding: 'utf8', recursive: true })) {
    const language = LANGUAGE_BY_EXTENSION[path.extname(relativePath)];
    if (language) {
      const source = readFileSync(path.join(modulesDirectory, relativePath), 'utf8');
      const errorLines = findSyntaxErrors(parse(language, source).root()).map(
        (node) => node.range().start.line + 1,
      );
      assert(errorLines.length === 0, `Syntax error in ${relativePath}:${errorLines.join(',')}`);
      fileCount += 1;
    }
  }
  return fileCount;
}

async function checkNativeProjects(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'storey-prebuild-'));
  try {
    generateNativeProjects(projectDirectory);
    await checkAndroidProject(path.join(projectDirectory, 'android/app'));
    checkIosProject(path.join(projectDirectory, 'ios'));
    checkAutolinking(projectDirectory);
    const fileCount = checkNativeSyntax(path.join(projectDirectory, 'modules'));
    console.log(`Both native projects are as expected; ${fileCount} Swift and Kotlin files parse.`);
  } finally {
    rmSync(projectDirectory, { recursive: true, force: true });
  }
}

void checkNativeProjects();
