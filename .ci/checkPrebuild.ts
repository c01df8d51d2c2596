/** Generates the iOS and Android projects in a temporary directory and checks their settings. */
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { LANGUAGES } from '../src/domain/preferences/Language';
import { STORED_FILE_DIRECTORIES } from '../src/domain/records/storedFilePaths';
import { PROJECT_DIRECTORY, runExpoCli } from './expoCli';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
];
const XCODE_PROJECT = 'ios/Mensio.xcodeproj/project.pbxproj';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_RESOURCES = 'android/app/src/main/res';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'mensio-prebuild-'));

function generateNativeProjects(): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runExpoCli(outputDirectory, ['prebuild', '--no-install']);
}

function readOutputFile(relativePath: string): string {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

/** Returns the paths that the element `tagName` of a backup rule file includes. */
function listIncludedPaths(resourcePath: string, tagName: string): string[] {
  const ruleXml = readOutputFile(`${ANDROID_RESOURCES}/${resourcePath}`);
  const elementXml = ruleXml.match(new RegExp(`<${tagName}>.*</${tagName}>`, 's'))?.[0];
  return elementXml?.match(/(?<=<include domain="file" path=")[^"]+/g) ?? [];
}

describe('expo prebuild', () => {
  before(generateNativeProjects);
  after(() => rmSync(outputDirectory, { recursive: true }));

  it('embeds the watch app in the iOS app', () => {
    assert.match(readOutputFile(XCODE_PROJECT), /MensioWatch\.app in Embed Watch Content/);
  });

  it('names the iOS app as the companion of the watch app', () => {
    assert.match(readOutputFile(XCODE_PROJECT), /WKCompanionAppBundleIdentifier = app\.mensio;/);
  });

  it('gives the iOS app no push entitlement', () => {
    assert.doesNotMatch(readOutputFile('ios/Mensio/Mensio.entitlements'), /aps-environment/);
  });

  it('declares no microphone, location or Face ID usage on iOS', () => {
    const usageKeys = readOutputFile('ios/Mensio/Info.plist').match(/NS\w+UsageDescription/g);

    assert.deepEqual(usageKeys, [
      'NSCameraUsageDescription',
      // A build phase of expo-dev-client removes this key from release builds.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  for (const language of LANGUAGES) {
    it(`translates the iOS permission texts into ${language}`, () => {
      const strings = readOutputFile(`ios/Mensio/Supporting/${language}.lproj/InfoPlist.strings`);

      assert.deepEqual(strings.match(/^\w+(?= = ".+";$)/gm), [
        'NSCameraUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]);
    });
  }

  it('declares no tracking in the iOS privacy manifest', () => {
    const privacyManifest = readOutputFile('ios/Mensio/PrivacyInfo.xcprivacy');

    assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  it('requests only camera, internet and vibration in the Android app manifest', () => {
    const manifest = readOutputFile(ANDROID_MANIFEST);

    assert.deepEqual(
      manifest.match(/(?<=<uses-permission android:name=")[^"]+(?="(?![^>]*"remove"))/g),
      ['android.permission.CAMERA', 'android.permission.INTERNET', 'android.permission.VIBRATE'],
    );
  });

  for (const permission of ['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'USE_BIOMETRIC']) {
    it(`removes ${permission} from the manifests of Android libraries`, () => {
      assert.match(
        readOutputFile(ANDROID_MANIFEST),
        new RegExp(`${permission}" tools:node="remove"`),
      );
    });
  }

  it('turns Android backup on with the rule files', () => {
    const manifest = readOutputFile(ANDROID_MANIFEST);

    assert.match(manifest, /android:allowBackup="true"/);
    assert.match(manifest, /android:fullBackupContent="@xml\/backup_rules"/);
    assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  });

  it('includes only the database in Android cloud backup', () => {
    const includedPaths = listIncludedPaths('xml/data_extraction_rules.xml', 'cloud-backup');

    assert.deepEqual(includedPaths, ['SQLite']);
  });

  it('includes the database and the stored files in device transfer on Android 12', () => {
    const includedPaths = listIncludedPaths('xml/data_extraction_rules.xml', 'device-transfer');

    assert.deepEqual(includedPaths, ['SQLite', ...STORED_FILE_DIRECTORIES]);
  });

  it('includes the database and the stored files in device transfer on Android 9', () => {
    const includedPaths = listIncludedPaths('xml-v28/backup_rules.xml', 'full-backup-content');

    assert.deepEqual(includedPaths, ['SQLite', ...STORED_FILE_DIRECTORIES]);
  });

  it('bundles the text recognition model on Android', () => {
    assert.match(
      readOutputFile('android/app/build.gradle'),
      /com\.google\.mlkit:text-recognition:/,
    );
  });
});
