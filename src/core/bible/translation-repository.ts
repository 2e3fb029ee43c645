import type { Connection } from '../../db/database';
import type { TranslationStatus } from '../../db/schema/bible-schema';
import type { Tables } from '../../db/tables';
import type { Instant } from '../../lib/time-zone';
import type { TranslationInfo } from '../../services/bible-source';

export type Translation = Tables['translation'];

/** Returns the translation whose text is on this device. */
export async function getActiveTranslation(connection: Connection): Promise<Translation | null> {
  return (
    (await connection
      .selectFrom('translation')
      .selectAll()
      .where('status', '=', 'ready')
      .executeTakeFirst()) ?? null
  );
}

/** A translation without a row has the status `none`. */
export function listStoredTranslations(connection: Connection): Promise<Translation[]> {
  return connection.selectFrom('translation').selectAll().execute();
}

export async function setTranslationStatus(
  connection: Connection,
  { id, name, abbreviation, sourceRef }: TranslationInfo,
  status: TranslationStatus,
  importedAt: Instant | null = null,
): Promise<void> {
  await connection
    .replaceInto('translation')
    .values({ id, name, abbreviation, sourceRef, status, importedAt })
    .execute();
}
