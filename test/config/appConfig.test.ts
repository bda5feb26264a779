import {execFileSync} from 'node:child_process';
import {globSync} from 'node:fs';
import {join} from 'node:path';
import {AndroidConfig, XML} from 'expo/config-plugins';

const PROJECT_ROOT = join(__dirname, '../..');
const LIBRARY_MANIFEST_PATTERN = 'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml';

let ios;
let android;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      env: {...process.env, EXPO_OFFLINE: '1'},
      encoding: 'utf8',
    },
  );
  ({ios, android} = JSON.parse(output)._internal.modResults);
});

/** Applies the rule of Gradle's manifest merger: the union of all declarations, less those marked for removal. */
async function getMergedPermissions() {
  const libraryManifests = await Promise.all(
    globSync(LIBRARY_MANIFEST_PATTERN, {cwd: PROJECT_ROOT}).map((path) =>
      XML.readXMLAsync({path: join(PROJECT_ROOT, path)}),
    ),
  );
  const declarations = [android.manifest, ...libraryManifests].flatMap(
    ({manifest}) => manifest['uses-permission'] ?? [],
  );
  const removedNames = declarations.filter(({$}) => $['tools:node'] === 'remove').map(({$}) => $['android:name']);
  const declaredNames = new Set(declarations.map(({$}) => $['android:name']));
  return [...declaredNames].filter((name) => !removedNames.includes(name)).sort();
}

describe('iOS', () => {
  test('has usage descriptions only for the photo library', () => {
    const descriptionKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(descriptionKeys.sort()).toEqual(['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  test('has no push entitlement or background mode', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('declares English and Japanese', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'ja']);
  });
});

describe('Android', () => {
  test('has no camera, microphone, location or media-read permission in the merged manifest', async () => {
    expect(await getMergedPermissions()).toEqual([
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  // firebase-messaging is a Maven dependency of expo-notifications, so its manifest is not in node_modules.
  test('removes the push permission of firebase-messaging', () => {
    expect(android.manifest.manifest['uses-permission']).toContainEqual({
      $: {'android:name': 'com.google.android.c2dm.permission.RECEIVE', 'tools:node': 'remove'},
    });
  });

  test("enables system backup with the app's own rules", () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest).$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });
});
