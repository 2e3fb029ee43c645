import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';

import { buildSearchSections } from './search-sections';
import { useDivineNameHint } from './use-divine-name-hint';
import { PassageCard } from '../../components/passage-card';
import { listSearchableItems } from '../../core/search/item-search';
import { searchItemGroups, type SearchRequest, searchTextGroups } from '../../core/search/search-groups';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import { useJournalLock } from '../../hooks/use-journal-lock';
import { usePageLimit } from '../../hooks/use-paged-query';
import { useReferenceJumps } from '../../hooks/use-reference-jumps';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { screenStyles } from '../../ui/screen';
import { SectionedList } from '../../ui/sectioned-list';
import { Column } from '../../ui/stack';

const OVERVIEW_ROW_COUNT = 3;

interface SearchResultListProps extends Omit<SearchRequest, 'limit'> {
  onChangeQuery: (query: string) => void;
}

export const SearchResultList = memo(function SearchResultList({
  onChangeQuery,
  ...props
}: SearchResultListProps): ReactNode {
  const formatter = useFormatter();
  const { isLocked, unlock } = useJournalLock();
  const [pageLimit, raiseLimit] = usePageLimit([props]);
  const nextRequest = { ...props, limit: props.scope === 'all' ? OVERVIEW_ROW_COUNT : pageLimit };
  const divineNameHint = useDivineNameHint(props.query, onChangeQuery);
  const jumps = useReferenceJumps(props.query);
  const items = useDatabaseQuery(['searchableItems'], listSearchableItems);
  const search = useDatabaseQuery(
    ['search', nextRequest],
    async (connection) => ({
      request: nextRequest,
      results: await searchTextGroups(connection, nextRequest),
    }),
    { keepsPreviousData: true },
  );

  if (!search || !items || !jumps) return null;
  const { query, scope, bookRange, limit } = search.request;
  const { entries, prayers, ...publicResults } = {
    ...search.results,
    ...searchItemGroups(items, search.request),
  };
  const sections = buildSearchSections(
    isLocked ? publicResults : { ...publicResults, entries, prayers },
    scope,
    formatter,
  );
  const showsLockBanner =
    isLocked &&
    (scope === 'journal' ||
      (entries !== undefined && jumps.length === 0 && sections.every(({ rows }) => rows.length === 0)));
  const hint = publicResults.verses && divineNameHint;
  const hasHeader = showsLockBanner || Boolean(hint) || jumps.length > 0;

  return (
    <SectionedList
      // A new search starts at the top.
      key={`${query}:${scope}:${bookRange.firstBook}:${bookRange.lastBook}`}
      sections={sections}
      onEndReached={() =>
        limit === pageLimit && sections.some(({ rows }) => rows.length === limit) && raiseLimit()
      }
      emptyState={!hasHeader && <NoResults query={query} />}
      ListHeaderComponent={
        <Column gap="md" style={hasHeader && screenStyles.listHeader}>
          {showsLockBanner && (
            <Banner
              icon={Lock}
              message="Your journal is locked."
              action={{ label: 'Unlock to search it', onPress: () => unlock() }}
            />
          )}
          {hint}
          {jumps.map((passage) => (
            <PassageCard key={passage.label} passage={{ ...passage, label: `Go to ${passage.label}` }} />
          ))}
        </Column>
      }
    />
  );
});

function NoResults({ query }: { query: string }): ReactNode {
  // The wrapper keeps the state at the top, clear of the keyboard.
  return (
    <Column>
      {query === '' ? (
        <EmptyState
          period="day"
          title="Find a verse, a prayer or a plan."
          message="Try “be still” or John 3:16."
        />
      ) : (
        <EmptyState period="evening" title="Nothing found." message="Try fewer or different words." />
      )}
    </Column>
  );
}
