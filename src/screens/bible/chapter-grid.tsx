import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ChapterRef, listChapters } from '../../core/bible/books';
import { Card } from '../../ui/card';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

interface ChapterGridProps {
  book: number;
  currentChapter?: number;
  onSelect: (chapter: ChapterRef) => void;
}

export function ChapterGrid({ book, currentChapter, onSelect }: ChapterGridProps): ReactNode {
  const colors = useColors();

  return (
    <Row wrap style={styles.grid}>
      {listChapters(book).map((ref) => {
        return (
          <View key={ref.chapter} style={styles.cell}>
            <Card
              aria-label={`Chapter ${ref.chapter}`}
              onPress={() => onSelect(ref)}
              style={[
                styles.tile,
                ref.chapter === currentChapter && { borderColor: colors.primary, borderWidth: 2 },
              ]}
            >
              <Text weight="medium" isCompact>
                {ref.chapter}
              </Text>
            </Card>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { width: '20%', padding: spacing.xs },
  tile: { height: 54, alignItems: 'center', justifyContent: 'center', padding: 0, borderRadius: radii.input },
});
