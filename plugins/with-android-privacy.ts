import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} from 'expo/config-plugins';

/** Debug builds need these for Metro and the developer menu. */
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** Libraries declare these for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.FOREGROUND_SERVICE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from the ShortcutBadger dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withApplicationAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    // expo-notifications links Firebase Messaging.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return mod;
  });

/** Writes `xml` to `filePath` under `android/app/src`. */
const withXmlFile: ConfigPlugin<{ filePath: string; xml: XML.XMLObject }> = (config, { filePath, xml }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, 'app/src', filePath),
        xml,
      });
      return mod;
    },
  ]);

const withDataExtractionRules: ConfigPlugin = (config) => {
  const rules = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
  return withXmlFile(config, {
    filePath: 'main/res/xml/data_extraction_rules.xml',
    xml: {
      'data-extraction-rules': { 'cloud-backup': { exclude: rules }, 'device-transfer': { include: rules } },
    },
  });
};

const withReleaseManifest: ConfigPlugin = (config) =>
  withXmlFile(config, {
    filePath: 'release/AndroidManifest.xml',
    xml: {
      manifest: {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': [...DEBUG_ONLY_PERMISSIONS, ...UNUSED_PERMISSIONS].map((name) => ({
          $: { 'android:name': name, 'tools:node': 'remove' },
        })),
      },
    },
  });

/** Keeps the data out of cloud backups, and the network and unused permissions out of release builds. */
const withAndroidPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [withApplicationAttributes, withDataExtractionRules, withReleaseManifest]);

export default withAndroidPrivacy;
