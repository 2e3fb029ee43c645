import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReaderState } from './reader-context';
import { Superscription, TextBlockView } from './text-block-view';
import {
  type ChapterRef,
  getAdjacentChapter,
  getChapterLabel,
  getCitationName,
} from '../../core/bible/books';
import type { ReaderItem } from '../../core/bible/reader-items';
import { buildTextBlocks } from '../../core/bible/text-blocks';
import type { ChapterVerse } from '../../core/bible/verse-repository';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export function ReaderItemView({ item }: { item: ReaderItem }): ReactNode {
  switch (item.type) {
    case 'chapterHeading':
      return <ChapterHeading chapter={item.chapter} />;
    case 'passage':
      return buildTextBlocks(item.verses).map((block, index) => <TextBlockView key={index} block={block} />);
    case 'verse':
      return <VerseRow verse={item.verse} />;
    case 'colophon':
      return (
        <View style={styles.colophon}>
          <Superscription text={item.text} />
        </View>
      );
  }
}

function ChapterHeading({ chapter }: { chapter: ChapterRef }): ReactNode {
  return (
    <Row style={styles.heading}>
      <AdjacentChapterButton chapter={chapter} direction={-1} />
      <Column fill align="center" accessible role="heading" aria-label={getChapterLabel(chapter)}>
        <Text variant="overline" color="textSecondary" align="center">
          {getCitationName(chapter.book)}
        </Text>
        <Text variant="display" weight="regular" color="primary" style={styles.chapterNumber}>
          {chapter.chapter}
        </Text>
      </Column>
      <AdjacentChapterButton chapter={chapter} direction={1} />
    </Row>
  );
}

function AdjacentChapterButton({
  chapter,
  direction,
}: {
  chapter: ChapterRef;
  direction: 1 | -1;
}): ReactNode {
  const { onOpenChapter } = useReaderState();
  const adjacentChapter = getAdjacentChapter(chapter, direction);
  if (!onOpenChapter) return null;
  return (
    <IconButton
      icon={direction === 1 ? ChevronRight : ChevronLeft}
      label={direction === 1 ? 'Next chapter' : 'Previous chapter'}
      variant="plain"
      disabled={!adjacentChapter}
      onPress={() => adjacentChapter && onOpenChapter(adjacentChapter)}
    />
  );
}

function VerseRow({ verse }: { verse: ChapterVerse }): ReactNode {
  const { annotations, selectedVerseIds, onPressVerse } = useReaderState();
  const { hasNote, highlight } = annotations[verse.verseId] ?? {};
  return (
    <Touchable
      style={styles.verseRow}
      accessibilityState={{ selected: selectedVerseIds.includes(verse.verseId) }}
      accessibilityHint={[hasNote && 'Has a note', highlight && `Highlighted in ${highlight}`]
        .filter(Boolean)
        .join('. ')}
      onPress={() => onPressVerse(verse)}
      onLongPress={() => onPressVerse(verse)}
    >
      {buildTextBlocks([verse]).map((block, index) => (
        <TextBlockView key={index} block={block} isInVerseRow />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  chapterNumber: { fontSize: 56, lineHeight: 68 },
  verseRow: { paddingVertical: 6 },
  colophon: { paddingTop: spacing.xl },
});
