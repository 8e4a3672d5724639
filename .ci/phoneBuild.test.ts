// Run by check-phone-build, on the bundles and native projects that it generates.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const resolvePath = (relativePath) => path.join(process.env.PHONE_BUILD_DIRECTORY, relativePath);
const readText = (relativePath) => readFileSync(resolvePath(relativePath), 'utf8');
const listFiles = (relativePath) => readdirSync(resolvePath(relativePath));

const mainManifest = readText('android/app/src/main/AndroidManifest.xml');
const releaseManifest = readText('android/app/src/release/AndroidManifest.xml');
const infoPlist = readText('ios/Crimpsheet/Info.plist');

function listBundledSources(platform) {
  const directory = `bundles/_expo/static/js/${platform}`;
  const sourceMapName = listFiles(directory).find((name) => name.endsWith('.map'));
  const { sections } = JSON.parse(readText(`${directory}/${sourceMapName}`));
  return sections.flatMap((section) => section.map.sources);
}

function createRemovalPattern(permission) {
  return new RegExp(`android.permission.${permission}" tools:node="remove"`);
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds the device services and nothing from dev or test`, () => {
    const sources = listBundledSources(platform);
    assert.ok(sources.includes('/device/printer.ts'));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source)),
      [],
    );
  });
}

for (const permission of ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW']) {
  test(`an Android release has no ${permission} permission`, () => {
    assert.match(releaseManifest, createRemovalPattern(permission));
  });
}

test('neither platform asks for the microphone', () => {
  assert.match(mainManifest, createRemovalPattern('RECORD_AUDIO'));
  assert.doesNotMatch(infoPlist, /NSMicrophoneUsageDescription/);
});

test('Android cloud backup is off', () => {
  assert.match(mainManifest, /android:allowBackup="false"/);
});

// react-native-image-viewing reads the screen size once, so its pages are wrong after a rotation.
test('phones stay in portrait', () => {
  assert.match(mainManifest, /android:screenOrientation="portrait"/);
  const [phoneOrientations] = infoPlist.match(/UISupportedInterfaceOrientations<.*?<\/array>/s);
  assert.doesNotMatch(phoneOrientations, /Landscape/);
});

test('over-the-air updates are off', () => {
  assert.match(mainManifest, /expo.modules.updates.ENABLED" android:value="false"/);
  assert.match(
    readText('ios/Crimpsheet/Supporting/Expo.plist'),
    /EXUpdatesEnabled<\/key>\s*<false\/>/,
  );
});

test('the iOS permission texts say what the app does', () => {
  assert.match(infoPlist, /NSCameraUsageDescription<\/key>\s*<string>Crimpsheet uses the camera/);
  assert.match(
    infoPlist,
    /NSPhotoLibraryUsageDescription<\/key>\s*<string>Crimpsheet adds the photos/,
  );
});

test('the app is named Crimpsheet', () => {
  assert.match(readText('android/app/src/main/res/values/strings.xml'), /"app_name">Crimpsheet</);
  assert.match(infoPlist, /CFBundleDisplayName<\/key>\s*<string>Crimpsheet</);
});

for (const [description, directory, fileNamePattern] of [
  ['Android icon', 'android/app/src/main/res/mipmap-xxxhdpi', /ic_launcher_foreground/],
  ['Android splash', 'android/app/src/main/res/drawable-xxxhdpi', /splashscreen_logo/],
  ['Android dark splash', 'android/app/src/main/res/drawable-night-xxxhdpi', /splashscreen_logo/],
  ['iOS icon', 'ios/Crimpsheet/Images.xcassets/AppIcon.appiconset', /1024x1024/],
  ['iOS splash', 'ios/Crimpsheet/Images.xcassets/SplashScreenLogo.imageset', /\.png/],
]) {
  test(`the ${description} is generated`, () => {
    assert.match(listFiles(directory).join(), fileNamePattern);
  });
}
