import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Copy from 'lucide-react-native/icons/copy';
import Feather from 'lucide-react-native/icons/feather';
import ListPlus from 'lucide-react-native/icons/list-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share from 'lucide-react-native/icons/share';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HighlightPicker } from './highlight-picker';
import { formatVerseLabel } from '../../core/bible/verse-ref';
import type { ChapterVerse } from '../../core/bible/verse-repository';
import { countCitingEntries } from '../../core/journal/journal-previews';
import { appendToTodayEntry } from '../../core/journal/journal-repository';
import { getEntryPath, getNotePath } from '../../core/links/routes';
import type { VerseAnnotations } from '../../core/verses/verse-annotations';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import { useJournalLock } from '../../hooks/use-journal-lock';
import { useVersePin } from '../../hooks/use-verse-pin';
import { useVerseSharing } from '../../hooks/use-verse-sharing';
import { Card, CardList } from '../../ui/card';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/tokens';
import { VerseExcerpt } from '../verse-excerpt';

interface VerseSheetProps {
  verse: ChapterVerse;
  annotations: VerseAnnotations;
  onSelectMore: () => void;
  onClose: () => void;
}

export function VerseSheet({ verse, annotations, onSelectMore, onClose }: VerseSheetProps): ReactNode {
  const { verseId, displayId, layout } = verse;
  const { isPinned, togglePin } = useVersePin(verseId);
  const { hasText, copyVerses, shareVerses } = useVerseSharing([verse]);
  const { formatCount } = useFormatter();
  const { isLocked, unlock } = useJournalLock();
  const entryCount =
    useDatabaseQuery(['citingEntryCount', displayId], (connection) =>
      countCitingEntries(connection, displayId),
    ) ?? 0;
  const { mutate: addToJournal } = useDatabaseMutation(appendToTodayEntry, {
    onSuccess: (date) => router.push(getEntryPath(date, { focusesBody: true })),
  });
  const label = formatVerseLabel(displayId);

  function runAndClose(action: () => void): void {
    action();
    onClose();
  }
  const openScreen = (path: string): void => runAndClose(() => router.push(path));

  return (
    <Sheet title={label} onClose={onClose}>
      <VerseExcerpt verse={verse} color="textSecondary" numberOfLines={3} />
      <Row gap="sm" align="stretch">
        <ActionTile
          icon={isPinned ? PinOff : Pin}
          label={isPinned ? 'Unpin' : 'Pin'}
          onPress={() => runAndClose(togglePin)}
        />
        <ActionTile
          icon={StickyNote}
          label={annotations[verseId]?.hasNote ? 'Edit note' : 'Add note'}
          onPress={() => openScreen(getNotePath(verseId))}
        />
        {hasText && <ActionTile icon={Copy} label="Copy" onPress={() => runAndClose(copyVerses)} />}
        {hasText && <ActionTile icon={Share} label="Share" onPress={() => runAndClose(shareVerses)} />}
      </Row>
      <CardList>
        <Row wrap justify="space-between" style={styles.highlightRow}>
          <Text>Highlight</Text>
          <HighlightPicker verses={[verse]} annotations={annotations} onPick={onClose} />
        </Row>
        <ListRow
          icon={Feather}
          title="Write in today’s journal"
          onPress={() => runAndClose(() => unlock(() => addToJournal(label)))}
        />
        <ListRow
          icon={Columns2}
          title="Compare translations"
          onPress={() => openScreen(`/verses/${verseId}/compare`)}
        />
        {entryCount > 0 && !isLocked && (
          <ListRow
            icon={NotebookPen}
            title="In your journal"
            value={formatCount(entryCount, 'entry', 'entries')}
            onPress={() => openScreen(`/verses/${verseId}/entries`)}
          />
        )}
        <ListRow icon={ListPlus} title="Select more verses" trailing={null} onPress={onSelectMore} />
      </CardList>
      {layout.footnotes && (
        <Field label="Footnotes">
          {layout.footnotes.map((footnote, index) => (
            <Text key={index} variant="label" weight="regular" style={styles.footnote}>
              {footnote}
            </Text>
          ))}
        </Field>
      )}
    </Sheet>
  );
}

function ActionTile({
  icon,
  label,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color="primary" size={22} />
      <Text variant="caption" weight="medium" align="center" isCompact>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  highlightRow: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  footnote: { paddingHorizontal: spacing.xs },
});
