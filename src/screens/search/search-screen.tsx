import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { BookRangePicker, WHOLE_BIBLE } from './book-range-picker';
import { SearchResultList } from './search-result-list';
import { goBack } from '../../components/navigation';
import { useRouteOption } from '../../hooks/use-route-option';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip-group';
import { Screen, screenStyles } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Column } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { TopBar } from '../../ui/top-bar';

const TYPING_DEBOUNCE_MS = 50;

const SCOPES = [
  { value: 'all', label: 'All' },
  { value: 'bible', label: 'Bible' },
  { value: 'journal', label: 'Journal' },
  { value: 'notes', label: 'Notes' },
  { value: 'plan', label: 'Plan' },
] as const;

export function SearchScreen(): ReactNode {
  const initialQuery = String(useLocalSearchParams().q ?? '');
  return <Search key={initialQuery} initialQuery={initialQuery} />;
}

function Search({ initialQuery }: { initialQuery: string }): ReactNode {
  const [text, setText] = useState(initialQuery);
  const [query] = useDebounce(text.trim(), TYPING_DEBOUNCE_MS);
  const [{ value: scope }, selectScope] = useRouteOption('scope', SCOPES);
  const [bookRange, setBookRange] = useState(WHOLE_BIBLE);

  return (
    <Screen>
      <TopBar
        actions={
          <Button
            size="small"
            variant="text"
            label="Cancel"
            onPress={goBack}
            style={{ paddingLeft: spacing.sm }}
          />
        }
      >
        <Column fill>
          <SearchField
            label="Search"
            placeholder="Words or a reference"
            autoFocus={initialQuery === ''}
            value={text}
            onChangeText={setText}
          />
        </Column>
      </TopBar>
      <View style={[screenStyles.toolbar, { gap: 0 }]}>
        <ChipGroup isScrollable label="Search in" options={SCOPES} value={scope} onChange={selectScope} />
        {scope === 'bible' && <BookRangePicker range={bookRange} onChange={setBookRange} />}
      </View>
      <SearchResultList
        query={query}
        onChangeQuery={setText}
        scope={scope}
        bookRange={scope === 'bible' ? bookRange : WHOLE_BIBLE}
      />
    </Screen>
  );
}
