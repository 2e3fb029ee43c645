import { router } from 'expo-router';

import { type SearchResult, SearchResultRow } from './search-result-row';
import { formatVerseLabel } from '../../core/bible/verse-ref';
import { getEntryPath, getItemPath, getNotePath, getVersePath } from '../../core/links/routes';
import type { SearchableItem } from '../../core/search/item-search';
import type { SearchResults, SearchScope } from '../../core/search/search-groups';
import type { SearchPage } from '../../core/search/search-repository';
import type { Formatter } from '../../lib/formatter';
import { SectionHeader } from '../../ui/section';
import type { ListSection } from '../../ui/sectioned-list';

const ITEM_LABELS: Record<SearchableItem['collection'], string> = {
  goals: 'Goal',
  habits: 'Habit',
  checklists: 'Checklist',
  deadlines: 'Deadline',
  projects: 'Project',
  prayers: 'Prayer request',
};

function toItemResult({ collection, id, text }: SearchableItem): SearchResult {
  return { label: ITEM_LABELS[collection], text, path: getItemPath(collection, id) };
}

export function buildSearchSections(
  results: SearchResults,
  activeScope: SearchScope,
  { formatCount, formatDate, formatNumber }: Formatter,
): ListSection[] {
  function buildSection<Row>(
    title: string,
    scope: SearchScope,
    page: SearchPage<Row> | undefined,
    toResult: (row: Row) => SearchResult,
  ): ListSection {
    const { rows = [], totalCount = 0 } = page ?? {};
    const label = `See all ${formatNumber(totalCount)}`;
    return {
      key: title,
      header:
        activeScope === 'all' && totalCount > rows.length ? (
          <SectionHeader
            title={title}
            action={{
              label,
              accessibilityLabel: `${label} in ${title}`,
              onPress: () => router.setParams({ scope }),
            }}
          />
        ) : (
          <SectionHeader title={title} detail={formatCount(totalCount, 'result')} />
        ),
      rows: rows
        .map(toResult)
        .map((result) => <SearchResultRow key={result.path} {...result} terms={results.terms} />),
    };
  }

  return [
    buildSection('Bible', 'bible', results.verses, ({ verseId, displayId, text }) => ({
      label: formatVerseLabel(displayId),
      text,
      path: getVersePath(verseId),
      isWhole: true,
    })),
    // It shares a scope with the entries, which page without end and so come after it.
    buildSection('Prayer list', 'journal', results.prayers, toItemResult),
    buildSection('Journal', 'journal', results.entries, ({ date, text }) => ({
      label: formatDate(date, 'monthDayYear'),
      text,
      path: getEntryPath(date),
    })),
    buildSection('Notes', 'notes', results.notes, ({ verseId, displayId, text }) => ({
      label: formatVerseLabel(displayId),
      text,
      path: getNotePath(verseId),
    })),
    buildSection('Plan', 'plan', results.planItems, toItemResult),
  ];
}
