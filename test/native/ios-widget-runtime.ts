import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

import { runExpo } from './run-expo';

const PACKAGE_DIRECTORY = path.resolve('node_modules/expo-widgets');

/** Builds the script that the widget extension runs, with the arguments of expo-widgets' `build-bundle.mjs`. */
function buildRuntimeScript() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'widget-runtime-'));
  const bundlePath = path.join(outputDirectory, 'ExpoWidgets.bundle');
  const entryPath = path.join(PACKAGE_DIRECTORY, 'bundle/index.ts');
  try {
    runExpo(
      [
        'export:embed',
        '--platform=ios',
        '--dev=false',
        '--skip-server',
        `--entry-file=${entryPath}`,
        `--bundle-output=${bundlePath}`,
      ],
      {
        env: { EXPO_OVERRIDE_METRO_CONFIG: path.join(PACKAGE_DIRECTORY, 'metro.config.js') },
      },
    );
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Evaluates layout strings as the extension does: in a context that has none of the app's modules. */
export function createIosWidgetRuntime() {
  const context = vm.createContext({});
  vm.runInContext(buildRuntimeScript(), context);

  const createCaller = (functionName) => (layout, props, environment) => {
    context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
    return context[functionName](props, environment);
  };
  return {
    renderLayout: createCaller('__expoWidgetRender'),
    handlePress: createCaller('__expoWidgetHandlePress'),
  };
}

/** Returns the node types that the extension can draw. It leaves any other blank. */
export function listSupportedViewTypes() {
  const source = readFileSync(path.join(PACKAGE_DIRECTORY, 'ios/Widgets/DynamicView.swift'), 'utf8');
  return [...source.matchAll(/case "([\w.]+)":/g)].map(([, type]) => type);
}
