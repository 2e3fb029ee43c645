import { randomUUID } from 'node:crypto';

import { createFakeFiles } from './fake-files';
import { createDatabase } from '../../src/db/database';
import { createEventEmitter } from '../../src/lib/event-emitter';
import { SUNDAY } from '../../src/lib/local-date';
import { memoizeAsync } from '../../src/lib/memoize';
import { createNodeSqlDriver } from '../node-sql-driver';
import { createFakeBibleSource } from './fake-bible-source';
import { createFakeClock } from './fake-clock';
import { createFakeDialogs } from './fake-dialogs';
import { createFakeKeyValueStore } from './fake-key-value-store';
import { createFakeNotifications } from './fake-notifications';
import { createFakeWidgets } from './fake-widgets';

/** One device: real in-memory SQLite, and a fake of every other service. The default date is a Tuesday. */
export function createFakeServices({
  now = '2027-01-12T09:00:00-05:00',
  timeZone = 'America/New_York',
  languageTag = 'en-US',
  weekStart = SUNDAY,
  isScreenReaderEnabled = false,
  sqlDriver = createNodeSqlDriver(),
  ...overrides
} = {}) {
  const appStateEmitter = createEventEmitter();
  const clock = createFakeClock(now, timeZone);
  return {
    sqlDriver,
    openDatabase: memoizeAsync(() => createDatabase(sqlDriver)),
    keyValueStore: createFakeKeyValueStore(),
    bibleSource: createFakeBibleSource(),
    clock,
    createId: randomUUID,
    getLocaleSettings: () => ({ languageTag, weekStart, uses24HourClock: null }),
    appState: { addChangeListener: appStateEmitter.addListener, emitChange: appStateEmitter.emit },
    screenReader: { isEnabled: async () => isScreenReaderEnabled, addChangeListener: () => () => {} },
    dialogs: createFakeDialogs(),
    files: createFakeFiles(),
    notifications: createFakeNotifications(),
    widgets: createFakeWidgets(clock),
    authentication: {
      hasPasscode: jest.fn(async () => true),
      authenticate: jest.fn(async () => true),
      setAppSwitcherProtection: jest.fn(async () => {}),
    },
    // A host element that keeps its props, so a test can call its `onChange`.
    DateTimePicker: 'DateTimePicker',
    copyText: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    playHaptic: jest.fn(),
    setNativeAppearance: jest.fn(),
    ...overrides,
  };
}
