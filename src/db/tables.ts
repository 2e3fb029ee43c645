import type { BibleTables } from './schema/bible-schema';
import type { HabitTables } from './schema/habit-schema';
import type { JournalTables } from './schema/journal-schema';
import type { PlannerTables } from './schema/planner-schema';
import type { PrayerTables } from './schema/prayer-schema';
import type { ReadingTables } from './schema/reading-schema';
import type { SettingsTables } from './schema/settings-schema';

export type Tables = SettingsTables &
  BibleTables &
  ReadingTables &
  PlannerTables &
  HabitTables &
  JournalTables &
  PrayerTables;
