import { z } from 'zod';

/** What belongs to this device and stays out of backups. A missing or invalid field takes its default. */
export const preferencesSchema = z.object({
  isOnboarded: z.boolean().catch(false),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  readerFontSize: z.number().catch(19),
  readerLayout: z.enum(['paragraph', 'verse']).catch('paragraph'),
  showsWordsOfJesusInRed: z.boolean().catch(true),
  lastReadVerseId: z.number().nullable().catch(null),
  /** Note text over the length limit, by verse id. It stays here until the user shortens or discards it. */
  noteDrafts: z.record(z.string(), z.string()).catch({}),
});

export type Preferences = z.infer<typeof preferencesSchema>;
