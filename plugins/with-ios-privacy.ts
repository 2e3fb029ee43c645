import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

interface IosPrivacyOptions {
  appGroup: string;
}

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });

/** Documents holds the database, and the app group's Library holds the widgets' content. */
const withBackupExclusion: ConfigPlugin<IosPrivacyOptions> = (config, { appGroup }) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      tag: 'backup-exclusion',
      comment: '//',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      newSrc: `    let appGroupUrl = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: "${appGroup}")
    let privateUrls: [URL?] = [URL.documentsDirectory, appGroupUrl?.appendingPathComponent("Library")]
    for case var url? in privateUrls {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      do {
        try url.setResourceValues(values)
      } catch {
        NSLog("Failed to exclude %@ from backup: %@", url.path, error.localizedDescription)
      }
    }`,
    }).contents;
    return mod;
  });

/** Keeps the data out of iCloud backups, and removes the remote capabilities that libraries add. */
const withIosPrivacy: ConfigPlugin<IosPrivacyOptions> = (config, options) =>
  withPlugins(config, [withoutPushEntitlement, withoutLiveActivities, [withBackupExclusion, options]]);

export default withIosPrivacy;
