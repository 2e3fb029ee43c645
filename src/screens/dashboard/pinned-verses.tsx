import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { VerseExcerpt, VerseLabel } from '../../components/verse-excerpt';
import { getVersePath } from '../../core/links/routes';
import type { PinnedVerse } from '../../core/verses/pin-repository';
import { Card } from '../../ui/card';
import { sizes, spacing } from '../../ui/tokens';

const CARD_WIDTH = 272;

export const PinnedVerses = memo(function PinnedVerses({ pins }: { pins: PinnedVerse[] }): ReactNode {
  if (pins.length === 1 && pins[0]) return <PinCard pin={pins[0]} />;
  return (
    <FlatList
      horizontal
      data={pins}
      renderItem={({ item }) => <PinCard pin={item} width={CARD_WIDTH} />}
      initialNumToRender={3}
      windowSize={5}
      snapToInterval={CARD_WIDTH + spacing.md}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
});

function PinCard({ pin, width }: { pin: PinnedVerse; width?: number }): ReactNode {
  return (
    <Card onPress={() => router.push(getVersePath(pin.verseId))} style={[styles.card, { width }]}>
      <VerseExcerpt verse={pin} numberOfLines={3} />
      <VerseLabel verse={pin} />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -sizes.screenMargin },
  listContent: { gap: spacing.md, paddingHorizontal: sizes.screenMargin },
  card: { gap: spacing.sm, justifyContent: 'space-between' },
});
