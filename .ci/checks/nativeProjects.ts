import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import config from '../../app.config';

import { check, inTempFolder, REPOSITORY, runExpo } from './support';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'assets'];
const MAIN_ACTIVITY = `main/java/${config.android?.package?.replaceAll('.', '/')}/MainActivity.kt`;

/** Works on a copy, because prebuild edits package.json and overwrites android/ and ios/. */
function prebuildIn(project: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(join(REPOSITORY, input), join(project, input), { recursive: true });
  }
  symlinkSync(join(REPOSITORY, 'node_modules'), join(project, 'node_modules'), 'junction');
  runExpo('cli', ['prebuild', '--no-install'], project);
}

/** Empty when the file is missing, so that the check on it fails by name. */
function read(folder: string, path: string): string {
  const file = join(folder, path);
  return existsSync(file) ? readFileSync(file, 'utf8') : '';
}

function permissionIn(manifest: string, name: string): 'declared' | 'removed' | 'absent' {
  const tag = new RegExp(`<uses-permission [^>]*\\.permission\\.${name}"[^>]*>`).exec(
    manifest,
  )?.[0];
  if (!tag) return 'absent';
  return tag.includes('tools:node="remove"') ? 'removed' : 'declared';
}

function excludesAppData(rules: string, section: string): boolean {
  const excludes = new RegExp(`<${section}>(.*)</${section}>`, 's').exec(rules)?.[1] ?? '';
  return ['root', 'file', 'database', 'sharedpref'].every((domain) =>
    excludes.includes(`<exclude domain="${domain}" path="."/>`),
  );
}

function textIn(plist: string, key: string): string {
  return new RegExp(`<key>${key}</key>\\s*<string>([^<]*)`).exec(plist)?.[1] ?? '';
}

function checkAndroid(sources: string): void {
  const manifest = read(sources, 'main/AndroidManifest.xml');
  const release = read(sources, 'release/AndroidManifest.xml');
  const rulesName = /android:dataExtractionRules="@xml\/(\w+)"/.exec(manifest)?.[1];
  const rules = read(sources, `main/res/xml/${rulesName}.xml`);
  const isDeclared = (name: string): boolean => permissionIn(manifest, name) === 'declared';
  const isRemoved = (name: string): boolean => permissionIn(manifest, name) === 'removed';

  check('Android releases have no INTERNET', permissionIn(release, 'INTERNET') === 'removed');
  check('Android debug builds can reach Metro', isDeclared('INTERNET'));
  check('Android has no microphone', isRemoved('RECORD_AUDIO'));
  check('Android receives no push messages', isRemoved('RECEIVE'));
  check(
    'Android cannot read the photo library',
    ['READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO'].every(isRemoved),
  );
  check(
    'Android keeps what the camera and the lock need',
    !['CAMERA', 'WRITE_EXTERNAL_STORAGE', 'USE_BIOMETRIC', 'DETECT_SCREEN_CAPTURE'].some(isRemoved),
  );
  check(
    'Android takes a share once',
    read(sources, MAIN_ACTIVITY).includes('LAUNCHED_FROM_HISTORY'),
  );
  check('Android may set exact alarms', isDeclared('SCHEDULE_EXACT_ALARM'));
  check(
    "Android stays out of Google's backup",
    manifest.includes('android:allowBackup="false"') && excludesAppData(rules, 'cloud-backup'),
  );
  check(
    'Android stays out of a transfer to a new phone',
    excludesAppData(rules, 'device-transfer'),
  );
  check(
    'Android takes shared images, PDFs and text',
    ['image/*', 'application/pdf', 'text/plain'].every((type) =>
      manifest.includes(`android:mimeType="${type}"`),
    ),
  );
}

function checkIos(ios: string): void {
  const info = read(ios, 'Claimfolio/Info.plist');
  const entitlements = read(ios, 'Claimfolio/Claimfolio.entitlements');
  const appDelegate = read(ios, 'Claimfolio/AppDelegate.swift');
  const extension = read(ios, 'expo-sharing-extension/Info.plist');

  check(
    'iOS says why it asks for the camera, photos and Face ID',
    ['Camera', 'PhotoLibrary', 'PhotoLibraryAdd', 'FaceID'].every((use) =>
      textIn(info, `NS${use}UsageDescription`).startsWith('Claimfolio '),
    ),
  );
  check('iOS adopts scenes, as its SDK 27 demands', info.includes('UIApplicationSceneManifest'));
  check('iOS has no microphone', !info.includes('NSMicrophoneUsageDescription'));
  check(
    'iOS is entitled to its app group and not to push',
    entitlements.includes('application-groups') && !entitlements.includes('aps-environment'),
  );
  check("iOS stays out of iCloud's backup", appDelegate.includes('isExcludedFromBackup = true'));
  check('iOS keeps its documents out of the Files app', !info.includes('UIFileSharingEnabled'));
  check(
    'iOS takes shared images, files and text',
    ['Image', 'File', 'Text'].every((kind) =>
      extension.includes(`NSExtensionActivationSupports${kind}`),
    ),
  );
  check(
    "iOS gives the share extension the app's name",
    textIn(extension, 'CFBundleDisplayName') === 'Claimfolio',
  );
}

inTempFolder((project) => {
  prebuildIn(project);
  checkIos(join(project, 'ios'));
  checkAndroid(join(project, 'android/app/src'));
});

const linked = runExpo('autolinking', ['resolve', '--platform', 'android', '--json'], REPOSITORY);
check("Android links the app's own native module", linked.includes('WhiteBackgroundModule'));
