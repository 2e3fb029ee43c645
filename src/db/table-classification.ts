import type { Tables } from './tables';

/** Every table of the schema is in exactly one group. Export, import and deletion iterate over them. */
export const TABLE_CLASSIFICATION = {
  /** The user's data. A table follows every table that it references. */
  exported: [
    'pin',
    'verseNote',
    'highlight',
    'settings',
    'readingPlan',
    'readingPlanDay',
    'chapterRead',
    'journalEntry',
    'project',
    'goal',
    'goalProgress',
    'habit',
    'habitSchedule',
    'habitCheck',
    'habitSkip',
    'habitCheckRemoval',
    'checklist',
    'checklistItem',
    'deadline',
    'prayerRequest',
    'prayerCheck',
    'devotionalCompletion',
  ] satisfies (keyof Tables)[],
  /** Rebuilt from the exported tables or from the bundled Bible assets. */
  derived: ['journalCitation', 'translation', 'verseText'] satisfies (keyof Tables)[],
  /** Contentless FTS5 tables, which do not support DELETE. */
  derivedIndexes: ['noteSearch', 'journalSearch', 'verseSearch'] as const,
};

export type ExportedTable = (typeof TABLE_CLASSIFICATION.exported)[number];
export type SearchIndex = (typeof TABLE_CLASSIFICATION.derivedIndexes)[number];
