import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';

import { BookList } from './book-list';
import { ReadingShortcuts } from './reading-shortcuts';
import { TranslationButton } from './translation-button';
import { PassageCard } from '../../components/passage-card';
import { TranslationPrompt } from '../../components/translation-prompt';
import { BOOKS, filterBooksByName, getBook, type Testament } from '../../core/bible/books';
import { toVerseRef } from '../../core/bible/verse-ref';
import { useActiveTranslation } from '../../hooks/use-active-translation';
import { useReferenceJumps } from '../../hooks/use-reference-jumps';
import { useServices } from '../../hooks/use-services';
import { CardList } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Screen, ScreenScrollView, screenStyles } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SegmentedControl } from '../../ui/segmented-control';
import { Column } from '../../ui/stack';
import { TabHeader } from '../../ui/top-bar';

const TESTAMENT_OPTIONS = [
  { value: 'old', label: 'Old Testament' },
  { value: 'new', label: 'New Testament' },
] as const;

export function BookListScreen(): ReactNode {
  const translation = useActiveTranslation();
  return (
    <Screen omittedInset="bottom">
      <TabHeader
        title="Bible"
        actions={
          <>
            {translation && <TranslationButton translation={translation} />}
            <IconButton
              icon={Bookmark}
              label="Notes, highlights and pins"
              onPress={() => router.push('/verses')}
            />
          </>
        }
      />
      {translation === null && <TranslationPrompt />}
      {translation && <BookBrowser />}
    </Screen>
  );
}

function BookBrowser(): ReactNode {
  const { preferenceStore } = useServices();
  const [filterText, setFilterText] = useState('');
  const [testament, setTestament] = useState<Testament>(() => {
    const { lastReadVerseId } = preferenceStore.getPreferences();
    return lastReadVerseId === null ? 'old' : getBook(toVerseRef(lastReadVerseId).book).testament;
  });
  const query = filterText.trim();
  const jumps = useReferenceJumps(query) ?? [];
  const openSearch = (): void => router.push({ pathname: '/search', params: { q: query } });

  return (
    <>
      <Column style={screenStyles.toolbar}>
        <SearchField
          label="Find a book, reference or words"
          placeholder="Book, reference or words"
          value={filterText}
          onChangeText={setFilterText}
          onSubmitEditing={() => (jumps[0] ? router.push(jumps[0].path) : openSearch())}
        />
      </Column>
      <ScreenScrollView>
        {query === '' ? (
          <>
            <ReadingShortcuts />
            <SegmentedControl
              label="Testament"
              options={TESTAMENT_OPTIONS}
              value={testament}
              onChange={setTestament}
            />
            <BookList books={BOOKS.filter((book) => book.testament === testament)} />
          </>
        ) : (
          <>
            {jumps.map((passage) => (
              <PassageCard key={passage.label} passage={passage} />
            ))}
            <BookList books={filterBooksByName(query)} />
            <CardList>
              <ListRow icon={Search} title={`Search for “${query}”`} onPress={openSearch} />
            </CardList>
          </>
        )}
      </ScreenScrollView>
    </>
  );
}
