import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig, XML } from 'expo/config-plugins';

import { EXPO_TIMEOUT_MS, runExpo } from './run-expo';
import { getDeepLink } from '../../src/core/links/deep-link';

const APP_GROUP = 'group.app.christianlifeplanner';
const APP_TARGET = 'ChristianLifePlanner';
const WIDGET_TARGET = 'ExpoWidgetsTarget';
const WIDGET_NAMES = ['DailyVerse', 'PinnedNote', 'TodayHabits'];

let projectDirectory;

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets/images', 'assets/widgets']) {
    cpSync(name, resolveOutputPath(name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), resolveOutputPath('node_modules'), 'junction');
  const templatePath = path.resolve('node_modules/expo/template.tgz');
  runExpo(['prebuild', '--no-install', '--template', templatePath], { cwd: projectDirectory });
}, EXPO_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

const resolveOutputPath = (filePath) => path.join(projectDirectory, filePath);
const readOutput = (filePath) => readFileSync(resolveOutputPath(filePath), 'utf8');
const readPlist = (filePath) => plist.parse(readOutput(`ios/${filePath}`));
const readAndroidXml = (filePath) => XML.parseXMLAsync(readOutput(`android/app/src/${filePath}`));
const getAndroidName = (element) => element.$['android:name'];

function runAutolinking(command, platform) {
  const script = require.resolve('expo/bin/autolinking');
  return JSON.parse(
    execFileSync(process.execPath, [script, command, '--platform', platform, '--json'], { encoding: 'utf8' }),
  );
}

const listExpoModules = (platform) =>
  runAutolinking('resolve', platform).modules.map(({ packageName }) => packageName);

describe('iOS', () => {
  function listBuildFiles(targetName) {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    const { PBXSourcesBuildPhase, PBXResourcesBuildPhase, PBXCopyFilesBuildPhase } =
      project.hash.project.objects;
    const phases = { ...PBXSourcesBuildPhase, ...PBXResourcesBuildPhase, ...PBXCopyFilesBuildPhase };
    const { buildPhases } = project.pbxTargetByName(targetName);
    return buildPhases.flatMap(({ value }) => phases[value]?.files ?? []).map(({ comment }) => comment);
  }

  test('builds the widget target from three widgets, their images and a privacy manifest', () => {
    expect(listBuildFiles(WIDGET_TARGET)).toEqual([
      'index.swift in Sources',
      ...WIDGET_NAMES.map((name) => `${name}.swift in Sources`),
      'Assets.xcassets in Resources',
      'PrivacyInfo.xcprivacy in Resources',
    ]);
    expect(existsSync(resolveOutputPath(`ios/${WIDGET_TARGET}/Assets.xcassets/Contents.json`))).toBe(true);
  });

  test('embeds the widget target and a privacy manifest in the app', () => {
    expect(listBuildFiles(APP_TARGET)).toEqual(
      expect.arrayContaining([
        expect.stringContaining(`${WIDGET_TARGET}.appex`),
        'PrivacyInfo.xcprivacy in Resources',
      ]),
    );
  });

  test('offers the verse on the Lock Screen', () => {
    expect(readOutput(`ios/${WIDGET_TARGET}/DailyVerse.swift`)).toContain(
      '[.systemSmall, .systemMedium, .accessoryRectangular]',
    );
  });

  test.each([APP_TARGET, WIDGET_TARGET])('entitles %s to the app group and not to push', (target) => {
    expect(readPlist(`${target}/${target}.entitlements`)).toEqual({
      'com.apple.security.application-groups': [APP_GROUP],
    });
  });

  test.each([APP_TARGET, WIDGET_TARGET])(
    'declares no tracking, no collection and the app group reason for %s',
    (target) => {
      expect(readPlist(`${target}/PrivacyInfo.xcprivacy`)).toMatchObject({
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: expect.arrayContaining([
          {
            NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
            NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
          },
        ]),
      });
    },
  );

  test('declares no Live Activities or background modes', () => {
    const keys = Object.keys(readPlist(`${APP_TARGET}/Info.plist`));

    expect(keys.filter((key) => /LiveActivities|BackgroundModes/.test(key))).toEqual([]);
  });

  test('explains the use of Face ID', () => {
    expect(readPlist(`${APP_TARGET}/Info.plist`).NSFaceIDUsageDescription).toBe(
      'Face ID unlocks your prayer journal.',
    );
  });

  test('excludes Documents and the app group from backup before React Native starts', () => {
    expect(readOutput(`ios/${APP_TARGET}/AppDelegate.swift`)).toMatch(
      new RegExp(`"${APP_GROUP}".*documentsDirectory.*isExcludedFromBackup = true.*startReactNative`, 's'),
    );
  });

  test('registers the scheme of the widget links', () => {
    const [{ CFBundleURLSchemes }] = readPlist(`${APP_TARGET}/Info.plist`).CFBundleURLTypes;

    expect(getDeepLink('/plan')).toBe(`${CFBundleURLSchemes[0]}:///plan`);
  });

  test('links expo-widgets', () => {
    expect(listExpoModules('apple')).toContain('expo-widgets');
  });
});

describe('Android', () => {
  const readApplication = async () =>
    (await readAndroidXml('main/AndroidManifest.xml')).manifest.application[0];

  async function listPermissions(manifestPath) {
    const { manifest } = await XML.parseXMLAsync(readFileSync(manifestPath, 'utf8'));
    return (manifest['uses-permission'] ?? []).map(getAndroidName);
  }

  test('registers an unexported receiver for each widget', async () => {
    expect((await readApplication()).receiver).toMatchObject(
      WIDGET_NAMES.map((name) => ({ $: { 'android:name': `.widget.${name}`, 'android:exported': 'false' } })),
    );
  });

  test.each(WIDGET_NAMES)('updates %s every 30 minutes', async (name) => {
    const xml = await readAndroidXml(`main/res/xml/widgetprovider_${name.toLowerCase()}.xml`);

    expect(xml['appwidget-provider'].$['android:updatePeriodMillis']).toBe('1800000');
  });

  test('bundles the fonts of the widgets', () => {
    expect(readdirSync(resolveOutputPath('android/app/src/main/assets/fonts'))).toEqual([
      'Inter_500Medium.ttf',
      'Inter_600SemiBold.ttf',
      'Literata_400Regular.ttf',
      'Literata_600SemiBold.ttf',
    ]);
  });

  test('links react-native-android-widget without the conflicting expo-widgets', () => {
    expect(runAutolinking('react-native-config', 'android').dependencies).toHaveProperty(
      'react-native-android-widget',
    );
    expect(listExpoModules('android')).not.toContain('expo-widgets');
  });

  test('turns backup off and names the extraction rules', async () => {
    expect((await readApplication()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['root', 'file', 'database', 'sharedpref'])(
    'allows device transfer but no cloud backup of domain %s',
    async (domain) => {
      const rules = (await readAndroidXml('main/res/xml/data_extraction_rules.xml'))['data-extraction-rules'];

      expect(rules['cloud-backup'][0].exclude).toContainEqual({ $: { domain, path: '.' } });
      expect(rules['device-transfer'][0].include).toContainEqual({ $: { domain, path: '.' } });
    },
  );

  test('keeps Firebase Messaging from starting', async () => {
    expect((await readApplication())['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });

  test('removes from a release every permission of the app and its npm packages that it does not use', async () => {
    const manifestPaths = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
      .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .concat(resolveOutputPath('android/app/src/main/AndroidManifest.xml'));
    const declaredNames = new Set((await Promise.all(manifestPaths.map(listPermissions))).flat());
    const removedNames = (await readAndroidXml('release/AndroidManifest.xml')).manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(getAndroidName);

    expect([...declaredNames].filter((name) => !removedNames.includes(name)).sort()).toEqual([
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });
});
