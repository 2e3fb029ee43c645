import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CompletionButton } from '../../components/completion-button';
import { type ChapterRef, getAdjacentChapter, getChapterLabel, toChapterId } from '../../core/bible/books';
import { isChapterRead, setChapterRead } from '../../core/reading/reading-progress';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/stack';
import { spacing } from '../../ui/tokens';

interface ChapterFooterProps {
  chapter: ChapterRef;
  onOpenChapter: (chapter: ChapterRef) => void;
}

export function ChapterFooter({ chapter, onOpenChapter }: ChapterFooterProps): ReactNode {
  const { timeZone } = useCurrentTime();
  const chapterId = toChapterId(chapter);
  const isRead = useDatabaseQuery(['isChapterRead', chapterId, timeZone], (connection) =>
    isChapterRead(connection, chapterId, timeZone),
  );
  const { mutate: saveRead } = useDatabaseMutation(setChapterRead);
  const previousChapter = getAdjacentChapter(chapter, -1);
  const nextChapter = getAdjacentChapter(chapter, 1);

  return (
    <Column gap="md" style={styles.footer}>
      <CompletionButton
        isDone={isRead ?? false}
        openLabel="Mark as read"
        doneLabel="Read"
        onChange={(isDone) => saveRead({ chapterId, isRead: isDone })}
      />
      <Row gap="sm" wrap>
        {previousChapter && (
          <Button
            size="small"
            variant="muted"
            icon={ChevronLeft}
            label={getChapterLabel(previousChapter)}
            onPress={() => onOpenChapter(previousChapter)}
          />
        )}
        {nextChapter && (
          <Button
            size="small"
            variant="muted"
            trailingIcon={ChevronRight}
            label={getChapterLabel(nextChapter)}
            onPress={() => onOpenChapter(nextChapter)}
            style={styles.nextButton}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.xxxl },
  nextButton: { marginLeft: 'auto' },
});
