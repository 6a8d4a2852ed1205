import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../e2e/runExpo';
import { dependencies } from '../package.json';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

let projectDirectory;

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listPermissions(manifest, { isRemoved }) {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name.replace('android.permission.', ''));
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'lagom-prebuild-'));
  for (const name of ['app.json', 'package.json', 'index.tsx', 'assets', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo('prebuild --no-install', { cwd: projectDirectory, stdio: 'pipe' });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('disables backup and references the extraction rules', () => {
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes every domain from %s', (element) => {
    const [, rules] = readGeneratedFile(
      'android/app/src/main/res/xml/data_extraction_rules.xml',
    ).split(element);
    expect([...rules.matchAll(/<exclude domain="(\w+)"/g)].map(([, domain]) => domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  test('the release manifests and direct dependencies request only the permissions in use', () => {
    const manifests = [MAIN_MANIFEST, 'android/app/src/release/AndroidManifest.xml']
      .concat(
        Object.keys(dependencies)
          .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
          .filter(existsSync),
      )
      .map(readGeneratedFile)
      .join('\n');
    const removed = listPermissions(manifests, { isRemoved: true });
    const requested = listPermissions(manifests, { isRemoved: false }).filter(
      (name) => !removed.includes(name),
    );

    expect([...new Set(requested)].sort()).toEqual([
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('debug builds keep INTERNET', () => {
    expect(listPermissions(readGeneratedFile(MAIN_MANIFEST), { isRemoved: false })).toContain(
      'INTERNET',
    );
  });

  test('sets the notification icon', () => {
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain('@drawable/notification_icon');
  });
});

describe('iOS', () => {
  test('excludes the database directory from backup before React Native starts', () => {
    expect(readGeneratedFile('ios/Lagom/AppDelegate.swift')).toMatch(
      /didFinishLaunching[^]*"SQLite"[^]*isExcludedFromBackup = true[^]*startReactNative/,
    );
  });

  test('has no push entitlement', () => {
    expect(readGeneratedFile('ios/Lagom/Lagom.entitlements')).not.toContain('aps-environment');
  });

  test('declares no collection and no tracking', () => {
    const manifest = readGeneratedFile('ios/Lagom/PrivacyInfo.xcprivacy');
    expect(manifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    expect(manifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  test.each([
    ['en', 'Lagom uses Face ID'],
    ['sv', 'Lagom använder Face ID'],
  ])('has the %s Face ID prompt', (language, expectedText) => {
    expect(readGeneratedFile(`ios/Lagom/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
      expectedText,
    );
  });
});
