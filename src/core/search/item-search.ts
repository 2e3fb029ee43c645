import { sql } from 'kysely';

import type { SearchTerm } from './search-query';
import type { SearchPage } from './search-repository';
import { createTextMatcher, toSearchableText } from './text-matching';
import type { Connection } from '../../db/database';
import type { ItemCollection } from '../links/routes';

export interface SearchableItem {
  collection: Exclude<ItemCollection, 'reading-plans'>;
  id: string;
  text: string;
  searchableText: string;
}

/** Titles are short, so a search screen loads them once and filters them in memory. */
export async function listSearchableItems(connection: Connection): Promise<SearchableItem[]> {
  const { rows } = await sql<Omit<SearchableItem, 'searchableText'>>`
    SELECT collection, id, concat_ws(' · ', title, nullif(trim(details), '')) AS text FROM (
      SELECT 'habits' AS collection, id, title, '' AS details, archived AS is_closed, 0 AS instant FROM habit
      UNION ALL SELECT 'projects', id, name, '', archived, created_at FROM project
      UNION ALL SELECT 'goals', id, title, description, status <> 'active', created_at FROM goal
      UNION ALL SELECT 'deadlines', id, title, notes, done_at IS NOT NULL, due_at FROM deadline
      UNION ALL SELECT 'checklists', id, title,
        (SELECT group_concat(text, ' · ') FROM checklist_item WHERE checklist_id = checklist.id), 0, created_at
        FROM checklist
      UNION ALL SELECT 'prayers', id, title, details || ' ' || answer_note, answered_on IS NOT NULL,
        unixepoch(created_on) * 1000 FROM prayer_request
    ) ORDER BY is_closed, instant DESC
  `.execute(connection);
  return rows.map(({ collection, id, text }) => ({
    collection,
    id,
    text,
    searchableText: toSearchableText(text),
  }));
}

export function searchItems(
  items: readonly SearchableItem[],
  terms: SearchTerm[],
  limit: number,
): SearchPage<SearchableItem> {
  const isMatch = createTextMatcher(terms);
  const matches = items.filter(({ searchableText }) => isMatch(searchableText));
  return { rows: matches.slice(0, limit), totalCount: matches.length };
}
