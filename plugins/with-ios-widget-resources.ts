import { cpSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

/** The target that expo-widgets creates, which has no resources of its own. */
const TARGET_NAME = 'ExpoWidgetsTarget';
const SOURCE_DIRECTORY = 'assets/widgets/ios';
const RESOURCE_NAMES = ['Assets.xcassets', 'PrivacyInfo.xcprivacy'];

/** Adds the landscape images and the privacy manifest to the widget extension. */
const withIosWidgetResources: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    cpSync(path.join(projectRoot, SOURCE_DIRECTORY), path.join(platformProjectRoot, TARGET_NAME), {
      recursive: true,
    });

    const project = mod.modResults;
    const targetUuid = project.findTargetKey(TARGET_NAME);
    if (!targetUuid)
      throw new Error(
        `Target "${TARGET_NAME}" is missing; expected this plugin to be listed before expo-widgets`,
      );
    if (!project.buildPhase('Resources', targetUuid)) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }
    for (const filepath of RESOURCE_NAMES) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: TARGET_NAME,
        isBuildFile: true,
        project,
        targetUuid,
      });
    }
    return mod;
  });

export default withIosWidgetResources;
