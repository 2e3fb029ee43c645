import { type SearchableItem, searchItems } from './item-search';
import { parseSearchQuery, type SearchTerm } from './search-query';
import {
  type BookRange,
  type EntryMatch,
  searchJournal,
  searchNotes,
  type SearchPage,
  searchVerses,
  type VerseMatch,
} from './search-repository';
import type { Connection } from '../../db/database';

export type SearchScope = 'all' | 'bible' | 'journal' | 'notes' | 'plan';

export interface SearchRequest {
  query: string;
  scope: SearchScope;
  bookRange: BookRange;
  /** The maximum number of rows in each group. */
  limit: number;
}

/** A group is absent when it is outside the scope of the request. */
export interface SearchResults {
  terms: SearchTerm[];
  verses?: SearchPage<VerseMatch>;
  entries?: SearchPage<EntryMatch>;
  notes?: SearchPage<VerseMatch>;
  prayers?: SearchPage<SearchableItem>;
  planItems?: SearchPage<SearchableItem>;
}

function isInScope({ scope }: SearchRequest, groupScope: SearchScope): boolean {
  return scope === 'all' || scope === groupScope;
}

/** Searches the groups that have an FTS5 index. */
export async function searchTextGroups(
  connection: Connection,
  request: SearchRequest,
): Promise<SearchResults> {
  const { query, limit, bookRange } = request;
  const terms = parseSearchQuery(query);
  if (terms.length === 0) return { terms };
  return {
    terms,
    verses: isInScope(request, 'bible') ? await searchVerses(connection, terms, limit, bookRange) : undefined,
    entries: isInScope(request, 'journal') ? await searchJournal(connection, terms, limit) : undefined,
    notes: isInScope(request, 'notes') ? await searchNotes(connection, terms, limit) : undefined,
  };
}

export function searchItemGroups(
  items: readonly SearchableItem[],
  request: SearchRequest,
): Pick<SearchResults, 'prayers' | 'planItems'> {
  const terms = parseSearchQuery(request.query);
  if (terms.length === 0) return {};
  const searchGroup = (isPrayer: boolean): SearchPage<SearchableItem> =>
    searchItems(
      items.filter(({ collection }) => (collection === 'prayers') === isPrayer),
      terms,
      request.limit,
    );
  return {
    prayers: isInScope(request, 'journal') ? searchGroup(true) : undefined,
    planItems: isInScope(request, 'plan') ? searchGroup(false) : undefined,
  };
}
