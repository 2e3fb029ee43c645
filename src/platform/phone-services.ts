import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Appearance, Platform, Share } from 'react-native';

import { androidWidgetAdapter } from './android-widgets/android-widget-adapter';
import { appStateAdapter } from './app-state-adapter';
import { readAssetBytes } from './asset-adapter';
import { authenticationAdapter } from './authentication-adapter';
import { createBundledBibleSource } from './bundled-bible-source';
import { dialogAdapter } from './dialog-adapter';
import { fileAdapter } from './file-adapter';
import { createIosWidgetAdapter } from './ios-widgets/ios-widget-adapter';
import { clockAdapter, getLocaleSettings } from './locale-adapter';
import { NativeDateTimePicker } from './native-date-time-picker';
import { createNotificationAdapter } from './notification-adapter';
import { screenReaderAdapter } from './screen-reader-adapter';
import { openSqliteDriver } from './sqlite-adapter';
import { createDatabase } from '../db/database';
import { memoizeAsync } from '../lib/memoize';
import type { Services } from '../services/services';

export const phoneServices: Services = {
  openDatabase: memoizeAsync(async () => createDatabase(await openSqliteDriver())),
  keyValueStore: AsyncStorage,
  bibleSource: createBundledBibleSource(readAssetBytes),
  clock: clockAdapter,
  createId: randomUUID,
  getLocaleSettings,
  appState: appStateAdapter,
  screenReader: screenReaderAdapter,
  dialogs: dialogAdapter,
  files: fileAdapter,
  notifications: createNotificationAdapter(),
  widgets: Platform.OS === 'ios' ? createIosWidgetAdapter() : androidWidgetAdapter,
  authentication: authenticationAdapter,
  DateTimePicker: NativeDateTimePicker,
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
  setNativeAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
