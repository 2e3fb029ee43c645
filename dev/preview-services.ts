import { Asset } from 'expo-asset';

import type { PreviewParameters } from './preview-parameters';
import { browserAuthentication } from './stand-ins/browser-authentication';
import { BrowserDateTimePicker } from './stand-ins/browser-date-time-picker';
import { browserDialogs } from './stand-ins/browser-dialogs';
import { browserFiles } from './stand-ins/browser-files';
import { createBrowserNotifications } from './stand-ins/browser-notifications';
import { openWorkerSqlDriver } from './stand-ins/worker-sql-driver';
import { createDatabase } from '../src/db/database';
import { memoizeAsync } from '../src/lib/memoize';
import { appStateAdapter } from '../src/platform/app-state-adapter';
import { createBundledBibleSource } from '../src/platform/bundled-bible-source';
import type { Services } from '../src/services/services';

export function createPreviewServices(parameters: PreviewParameters): Services {
  const clockOffsetMs = parameters.now === undefined ? 0 : parameters.now - Date.now();

  return {
    openDatabase: memoizeAsync(async () => createDatabase(await openWorkerSqlDriver())),
    keyValueStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      clear: async () => localStorage.clear(),
    },
    bibleSource: createBundledBibleSource(async (assetModule) => {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      return new Uint8Array(await response.arrayBuffer());
    }),
    clock: {
      getNow: () => Date.now() + clockOffsetMs,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    createId: () => crypto.randomUUID(),
    getLocaleSettings: () => ({
      languageTag: navigator.language,
      uses24HourClock: null,
      // Intl numbers Sunday as 7.
      weekStart: new Intl.Locale(navigator.language).getWeekInfo().firstDay % 7,
    }),
    appState: appStateAdapter,
    screenReader: { isEnabled: async () => false, addChangeListener: () => () => {} },
    dialogs: browserDialogs,
    files: browserFiles,
    notifications: createBrowserNotifications(parameters.notifications !== 'denied'),
    widgets: { listPendingActions: async () => [], publishSnapshot: async () => {} },
    authentication: browserAuthentication,
    DateTimePicker: BrowserDateTimePicker,
    copyText: (text) => navigator.clipboard.writeText(text),
    async shareText(text) {
      const choice = await browserDialogs.showDialog({
        title: 'Share',
        message: text,
        actions: [{ value: 'copy', label: 'Copy' }],
        cancelLabel: 'Cancel',
      });
      if (choice) await navigator.clipboard.writeText(text);
    },
    playHaptic: () => {},
    setNativeAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
    },
  };
}
