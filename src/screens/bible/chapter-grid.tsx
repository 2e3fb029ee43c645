import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ChapterRef, listChapters, toChapterId } from '../../core/bible/books';
import { listReadChapterIds } from '../../core/reading/reading-progress';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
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
  const readChapterIds = new Set(useDatabaseQuery(['readChapterIds'], listReadChapterIds));

  return (
    <Row wrap style={styles.grid}>
      {listChapters(book).map((ref) => {
        const isRead = readChapterIds.has(toChapterId(ref));
        return (
          <View key={ref.chapter} style={styles.cell}>
            <Card
              aria-label={`Chapter ${ref.chapter}${isRead ? ', read' : ''}`}
              tone={isRead ? 'primaryContainer' : 'surface'}
              onPress={() => onSelect(ref)}
              style={[
                styles.tile,
                ref.chapter === currentChapter && { borderColor: colors.primary, borderWidth: 2 },
              ]}
            >
              <Text weight="medium" isCompact>
                {ref.chapter}
              </Text>
              {isRead && (
                <View style={styles.readMark}>
                  <Icon icon={Check} color="primary" size={11} strokeWidth={3} />
                </View>
              )}
            </Card>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  readMark: { position: 'absolute', top: 6, right: 6 },
  cell: { width: '20%', padding: spacing.xs },
  tile: { height: 54, alignItems: 'center', justifyContent: 'center', padding: 0, borderRadius: radii.input },
});
