import type { ComponentType } from 'react';

import type { AppStateService } from './app-state-service';
import type { AuthenticationService } from './authentication-service';
import type { BibleSource } from './bible-source';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './date-time-picker';
import type { DialogService } from './dialog-service';
import type { FileService } from './file-service';
import type { KeyValueStore } from './key-value-store';
import type { LocaleSettings } from './locale-settings';
import type { NotificationService } from './notification-service';
import type { ScreenReaderService } from './screen-reader-service';
import type { WidgetService } from './widget-service';
import type { Database } from '../db/database';

/** Everything that the app needs from the device. Each entry point builds its own set. */
export interface Services {
  /** Resolves to the same instance on every call. */
  openDatabase: () => Promise<Database>;
  keyValueStore: KeyValueStore;
  bibleSource: BibleSource;
  clock: Clock;
  createId: () => string;
  getLocaleSettings: () => LocaleSettings;
  appState: AppStateService;
  screenReader: ScreenReaderService;
  dialogs: DialogService;
  files: FileService;
  notifications: NotificationService;
  widgets: WidgetService;
  authentication: AuthenticationService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  playHaptic: () => void;
  /** Sets the colour scheme of the system's own controls: alerts, pickers, the keyboard. */
  setNativeAppearance: (appearance: 'system' | 'light' | 'dark') => void;
}
