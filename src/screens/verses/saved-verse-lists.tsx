import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NoteSummary } from '../../components/note-summary';
import { SortableList } from '../../components/sortable-list';
import { SourceLabel, VerseExcerpt, VerseLabel } from '../../components/verse-excerpt';
import { formatPassageLabel, formatVerseLabel } from '../../core/bible/verse-ref';
import { getNotePath, getVersePath } from '../../core/links/routes';
import { joinAdjacentHighlights, listHighlightedVerses } from '../../core/verses/highlight-repository';
import { listNotes } from '../../core/verses/note-repository';
import { listPinnedVerses, reorderPins } from '../../core/verses/pin-repository';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { KeyboardScrollView } from '../../ui/keyboard-scroll-view';
import { CardGap, ScreenList } from '../../ui/screen-list';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const OPEN_BIBLE_ACTION = {
  label: 'Open the Bible',
  icon: BookOpen,
  onPress: () => router.dismissTo('/bible'),
};

export function NoteList(): ReactNode {
  const { items, loadMore } = usePagedQuery(['notes'], (connection, limit) =>
    listNotes(connection, { limit }),
  );
  return (
    <ScreenList
      data={items}
      keyExtractor={({ id }) => id}
      onEndReached={loadMore}
      ItemSeparatorComponent={CardGap}
      emptyState={<EmptyState title="Tap any verse to write a note on it." action={OPEN_BIBLE_ACTION} />}
      renderItem={({ item }) => (
        <Card onPress={() => router.push(getNotePath(item.verseId))}>
          <NoteSummary note={item} />
        </Card>
      )}
    />
  );
}

export function HighlightList(): ReactNode {
  const colors = useColors();
  const { items, loadMore } = usePagedQuery(['highlights'], listHighlightedVerses);
  return (
    <ScreenList
      data={items && joinAdjacentHighlights(items)}
      keyExtractor={({ verseId }) => String(verseId)}
      onEndReached={loadMore}
      ItemSeparatorComponent={CardGap}
      emptyState={
        <EmptyState title="Tap any verse to highlight it." period="day" action={OPEN_BIBLE_ACTION} />
      }
      renderItem={({ item }) => (
        <Card
          accessibilityHint={`Highlighted in ${item.colour}`}
          onPress={() => router.push(getVersePath(item.verseId))}
          style={styles.verse}
        >
          <SourceLabel>{formatPassageLabel(item.displayIds)}</SourceLabel>
          <Text variant="excerpt">
            <VerseExcerpt verse={item} style={{ backgroundColor: colors[`${item.colour}Highlight`] }} />
          </Text>
        </Card>
      )}
    />
  );
}

export function PinList(): ReactNode {
  const pins = useDatabaseQuery(['pins'], listPinnedVerses);
  const { mutate: saveOrder } = useDatabaseMutation(reorderPins);

  if (!pins) return null;
  return (
    <KeyboardScrollView>
      {pins.length === 0 ? (
        <EmptyState
          title="Pin a verse to keep it on your Dashboard."
          period="evening"
          action={OPEN_BIBLE_ACTION}
        />
      ) : (
        <SortableList
          items={pins}
          getLabel={({ displayId }) => formatVerseLabel(displayId)}
          onReorder={(reorderedPins) => saveOrder(reorderedPins.map(({ id }) => id))}
          renderItem={(pin) => (
            <Touchable
              onPress={() => router.push(getVersePath(pin.verseId))}
              style={[styles.verse, styles.pin]}
            >
              <VerseLabel verse={pin} />
              <VerseExcerpt verse={pin} numberOfLines={3} />
            </Touchable>
          )}
        />
      )}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  verse: { gap: spacing.xs },
  pin: { padding: spacing.lg, paddingRight: 0 },
});
