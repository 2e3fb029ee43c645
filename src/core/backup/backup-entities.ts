import type { BackupEntity } from './entities/backup-entity';
import { highlightEntity, pinEntity, verseNoteEntity } from './entities/bible-entities';
import {
  habitCheckEntity,
  habitCheckRemovalEntity,
  habitEntity,
  habitScheduleEntity,
  habitSkipEntity,
} from './entities/habit-entities';
import {
  checklistEntity,
  checklistItemEntity,
  deadlineEntity,
  goalEntity,
  goalProgressEntity,
  projectEntity,
} from './entities/planner-entities';
import {
  devotionalCompletionEntity,
  journalEntryEntity,
  prayerCheckEntity,
  prayerRequestEntity,
} from './entities/prayer-entities';
import { chapterReadEntity, readingPlanDayEntity, readingPlanEntity } from './entities/reading-entities';
import { settingsEntity } from './entities/settings-entity';
import type { ExportedTable } from '../../db/table-classification';

export const BACKUP_ENTITIES: { [Table in ExportedTable]: BackupEntity<Table> } = {
  pin: pinEntity,
  verseNote: verseNoteEntity,
  highlight: highlightEntity,
  settings: settingsEntity,
  readingPlan: readingPlanEntity,
  readingPlanDay: readingPlanDayEntity,
  chapterRead: chapterReadEntity,
  journalEntry: journalEntryEntity,
  project: projectEntity,
  goal: goalEntity,
  goalProgress: goalProgressEntity,
  habit: habitEntity,
  habitSchedule: habitScheduleEntity,
  habitCheck: habitCheckEntity,
  habitSkip: habitSkipEntity,
  habitCheckRemoval: habitCheckRemovalEntity,
  checklist: checklistEntity,
  checklistItem: checklistItemEntity,
  deadline: deadlineEntity,
  prayerRequest: prayerRequestEntity,
  prayerCheck: prayerCheckEntity,
  devotionalCompletion: devotionalCompletionEntity,
};
