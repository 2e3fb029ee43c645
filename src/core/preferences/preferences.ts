import { z } from 'zod';

const draftSchema = z.object({ title: z.string().optional(), body: z.string() });

/** What belongs to this device and stays out of backups. A missing or invalid field takes its default. */
export const preferencesSchema = z.object({
  isOnboarded: z.boolean().catch(false),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  isJournalLockEnabled: z.boolean().catch(false),
  readerFontSize: z.number().catch(19),
  /** By translation id. A translation without an entry uses its default layout. */
  readerLayouts: z.record(z.string(), z.enum(['paragraph', 'verse'])).catch({}),
  showsWordsOfJesusInRed: z.boolean().catch(true),
  lastReadVerseId: z.number().nullable().catch(null),
  lastExportedAt: z.number().nullable().catch(null),
  /** When the Dashboard starts to suggest an export. Any commit in the running app sets it if it is null. */
  exportReminderAt: z.number().nullable().catch(null),
  /** Editor text that the database did not accept, because it was too long or the write failed. */
  drafts: z.record(z.string(), draftSchema).catch({}),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export type Draft = z.infer<typeof draftSchema>;
