// Generates the native projects in a temporary copy. This needs no platform SDK and compiles nothing.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
let outputDirectory;

function readOutput(relativePath) {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function findPermissionTag(manifestPath, permission) {
  return readOutput(manifestPath).match(
    new RegExp(`<uses-permission[^>]*permission\\.${permission}"[^>]*>`),
  )?.[0];
}

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'minutekeep-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  test('Auto Backup is off', () => {
    expect(readOutput(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'the extraction rules exclude all files from %s',
    (mode) => {
      const rules = readOutput('android/app/src/main/res/xml/data_extraction_rules.xml');

      expect(readOutput(MAIN_MANIFEST)).toContain(
        'android:dataExtractionRules="@xml/data_extraction_rules"',
      );
      expect(rules.match(new RegExp(`<${mode}>[^]*</${mode}>`))[0]).toMatch(
        /domain="root"[^]*domain="file"[^]*domain="database"/,
      );
    },
  );

  test('release builds remove INTERNET', () => {
    expect(findPermissionTag('android/app/src/release/AndroidManifest.xml', 'INTERNET')).toContain(
      'tools:node="remove"',
    );
  });

  test('debug builds keep INTERNET', () => {
    expect(findPermissionTag(MAIN_MANIFEST, 'INTERNET')).not.toContain('tools:node');
  });

  test.each([
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
  ])('%s is blocked', (permission) => {
    expect(findPermissionTag(MAIN_MANIFEST, permission)).toContain('tools:node="remove"');
  });

  test('over-the-air updates are off', () => {
    expect(readOutput(MAIN_MANIFEST)).toContain(
      'expo.modules.updates.ENABLED" android:value="false"',
    );
  });
});

describe('iOS', () => {
  test('the database directory is excluded from backups before React Native starts', () => {
    expect(readOutput('ios/Minutekeep/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^]*"SQLite"[^]*isExcludedFromBackup = true[^]*startReactNative/,
    );
  });

  test('there is no push entitlement', () => {
    expect(readOutput('ios/Minutekeep/Minutekeep.entitlements')).not.toContain('aps-environment');
  });

  test('the Documents directory is not exposed to the Files app', () => {
    expect(readOutput('ios/Minutekeep/Info.plist')).not.toContain('UIFileSharingEnabled');
  });

  test('Face ID has a usage description', () => {
    expect(readOutput('ios/Minutekeep/Info.plist')).toContain(
      'Minutekeep uses Face ID to unlock your records.',
    );
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    const manifest = readOutput('ios/Minutekeep/PrivacyInfo.xcprivacy');

    expect(manifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(manifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });
});
