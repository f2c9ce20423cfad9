// Checks as much of the phone app as can be checked without Apple's and Google's SDKs: that both bundles export, and
// that both native projects generate with the right settings, with and without Firebase's config files.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { EXPO_ENV, ROOT, run } from './run.js';

const APP = join(ROOT, 'app');
const EXPO = dirname(createRequire(join(APP, 'package.json')).resolve('expo/package.json'));
const IDENTIFIER = 'app.fireassettracker';
const NATIVE_INPUTS = [
  'package.json',
  'app.config.ts',
  'firebaseFiles.js',
  'firebase.json',
  'react-native.config.js',
  'assets',
  'plugins',
];

const MADE_UP_FIREBASE_FILES = {
  'google-services.json': JSON.stringify({
    project_info: { project_number: '1', project_id: 'made-up' },
    client: [{ client_info: { mobilesdk_app_id: '1:1:android:0', android_client_info: { package_name: IDENTIFIER } } }],
  }),
  'GoogleService-Info.plist': `<?xml version="1.0" encoding="UTF-8"?>
<plist version="1.0"><dict><key>GOOGLE_APP_ID</key><string>1:1:ios:0</string></dict></plist>`,
};

const scratch = mkdtempSync(join(tmpdir(), 'fire-phones-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));
symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'), 'junction');

function checkBundles() {
  const output = join(scratch, 'bundles');
  // Hermes's compiler is not published for Linux on Arm.
  const bytecode = !(process.platform === 'linux' && process.arch === 'arm64');
  const flags = ['--platform', 'ios', '--platform', 'android', '--output-dir', output];
  run('npx', ['expo', 'export', ...flags, ...(bytecode ? [] : ['--no-bytecode'])], { cwd: APP, env: EXPO_ENV });
  const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) {
    assert.match(fileMetadata[platform].bundle, bytecode ? /\.hbc$/ : /\.js$/);
    assert.ok(existsSync(join(output, fileMetadata[platform].bundle)), `the ${platform} bundle exists`);
  }
}

function prebuild(name, extraFiles) {
  const project = join(scratch, name);
  mkdirSync(project);
  for (const input of NATIVE_INPUTS) cpSync(join(APP, input), join(project, input), { recursive: true });
  for (const [file, content] of Object.entries(extraFiles)) writeFileSync(join(project, file), content);
  const flags = ['--no-install', '--template', join(EXPO, 'template.tgz')];
  run(process.execPath, [join(EXPO, 'bin/cli'), 'prebuild', ...flags], { cwd: project, env: { ...EXPO_ENV, CI: '1' } });
  return project;
}

function linkedModules(project, platform) {
  const command = [join(EXPO, 'bin/autolinking'), 'react-native-config', '--platform', platform, '--json'];
  return Object.keys(JSON.parse(execFileSync(process.execPath, command, { cwd: project })).dependencies);
}

function checkAndroid(project, withFirebase) {
  const read = (path) => readFileSync(join(project, 'android', path), 'utf8');
  const manifest = read('app/src/main/AndroidManifest.xml');
  const permissions = [...manifest.matchAll(/<uses-permission [^>]*>/g)]
    .map(([tag]) => tag)
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => /android\.permission\.(\w+)/.exec(tag)[1]);
  assert.deepEqual(permissions.sort(), ['ACCESS_NETWORK_STATE', 'INTERNET']);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:usesCleartextTraffic="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(read('app/src/main/res/xml/data_extraction_rules.xml'), /<device-transfer>.*domain="database"/);
  assert.match(read('gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
  assert.match(read('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome/);
  assert.match(read('app/src/main/res/font/xml_inter.xml'), /fontWeight="600"/);
  assert.ok(read('app/build.gradle').includes(`applicationId '${IDENTIFIER}'`));
  assert.equal(read('app/build.gradle').includes('com.google.firebase.crashlytics'), withFirebase);
}

function checkIos(project, withFirebase) {
  const read = (path) => readFileSync(join(project, 'ios', path), 'utf8');
  const info = read('FireAssetTracker/Info.plist').replace(/>\s+</g, '><');
  assert.match(info, /<key>NSAllowsArbitraryLoads<\/key><false\/>/);
  assert.match(info, /<key>NSAllowsLocalNetworking<\/key><false\/>/);
  assert.match(info, /<key>RCTAsyncStorageExcludeFromBackup<\/key><true\/>/);
  assert.match(info, /Inter_600SemiBold\.ttf/);
  assert.doesNotMatch(info, /UsageDescription/);
  assert.ok(read('FireAssetTracker.xcodeproj/project.pbxproj').includes(IDENTIFIER));
  const icons = readdirSync(join(project, 'ios/FireAssetTracker/Images.xcassets/AppIcon.appiconset'));
  assert.ok(icons.some((file) => file.endsWith('.png')));
  assert.equal(read('FireAssetTracker/AppDelegate.swift').includes('FirebaseApp.configure()'), withFirebase);
  assert.equal(read('Podfile').includes('$RNFirebaseDisableSPM = true'), withFirebase);
}

for (const withFirebase of [false, true]) {
  const project = withFirebase ? prebuild('with-firebase', MADE_UP_FIREBASE_FILES) : prebuild('plain', {});
  checkAndroid(project, withFirebase);
  checkIos(project, withFirebase);
  for (const platform of ['android', 'ios']) {
    const linked = linkedModules(project, platform);
    assert.ok(linked.includes('react-native-keychain'));
    assert.equal(linked.includes('@react-native-firebase/crashlytics'), withFirebase, `Crashlytics on ${platform}`);
  }
}
checkBundles();
console.log('Both phone bundles export, and both native projects generate with and without Firebase.');
