import { useDatabaseQuery } from './use-database-query';
import { listPassagePreviews, type PassagePreview } from '../core/references/passage';
import { parseReferences } from '../core/references/reference-parser';

/** Returns the passages that `query` names as references. */
export function useReferenceJumps(query: string): PassagePreview[] | undefined {
  return useDatabaseQuery(
    ['referenceJumps', query],
    (connection) => listPassagePreviews(connection, parseReferences(query)),
    { keepsPreviousData: true },
  );
}
