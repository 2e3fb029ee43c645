import { useDatabaseQuery } from './use-database-query';
import { getActiveTranslation, type Translation } from '../core/bible/translation-repository';

/** Returns null when no translation is on this device. */
export function useActiveTranslation(): Translation | null | undefined {
  return useDatabaseQuery(['activeTranslation'], getActiveTranslation);
}
