import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useNoteEditor } from './use-note-editor';
import { BackBar } from '../../components/back-bar';
import { VerseExcerpt, VerseLabel } from '../../components/verse-excerpt';
import { VerseRoute } from '../../components/verse-route';
import type { Verse } from '../../core/bible/verse-repository';
import { findNote, MAX_NOTE_LENGTH } from '../../core/verses/note-repository';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { KeyboardScrollView } from '../../ui/keyboard-scroll-view';
import { Screen, screenStyles } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextInput } from '../../ui/text-input';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';

/** The remaining length is shown from this many characters before the limit. */
const LENGTH_NOTICE_THRESHOLD = 500;

export function NoteEditorScreen(): ReactNode {
  return <VerseRoute>{(verse) => <NoteLoader verse={verse} />}</VerseRoute>;
}

function NoteLoader({ verse }: { verse: Verse }): ReactNode {
  const note = useDatabaseQuery(['note', verse.verseId], (connection) => findNote(connection, verse.verseId));
  return note !== undefined && <NoteEditor verse={verse} storedBody={note?.body ?? ''} />;
}

function NoteEditor({ verse, storedBody }: { verse: Verse; storedBody: string }): ReactNode {
  const { body, excessLength, setBody, saveAndClose, deleteAndClose } = useNoteEditor(
    verse.verseId,
    storedBody,
  );
  useAnnouncement(excessLength > 0 ? 'The note is too long to save' : undefined);

  return (
    <Screen>
      <BackBar
        actions={
          <>
            {storedBody !== '' && <IconButton icon={Trash} label="Delete" onPress={deleteAndClose} />}
            <Button size="small" label="Save" onPress={saveAndClose} />
          </>
        }
      />
      {excessLength > -LENGTH_NOTICE_THRESHOLD && <LengthNotice excessLength={excessLength} />}
      <KeyboardScrollView>
        <Card style={styles.verseCard}>
          <VerseLabel verse={verse} />
          <VerseExcerpt verse={verse} />
        </Card>
        <TextInput
          variant="prose"
          aria-label="Note"
          placeholder="What is this verse saying to you?"
          multiline
          scrollEnabled={false}
          autoFocus={storedBody === ''}
          value={body}
          onChangeText={setBody}
          style={styles.input}
        />
      </KeyboardScrollView>
    </Screen>
  );
}

function LengthNotice({ excessLength }: { excessLength: number }): ReactNode {
  const { formatCount, formatNumber } = useFormatter();
  const difference = formatCount(Math.abs(excessLength), 'character');
  return (
    <Text
      variant="caption"
      weight="medium"
      color={excessLength > 0 ? 'danger' : 'textSecondary'}

      style={screenStyles.toolbar}
    >
      {excessLength > 0
        ? `${difference} too long. A note holds up to ${formatNumber(MAX_NOTE_LENGTH)}.`
        : `${difference} left`}
    </Text>
  );
}

const styles = StyleSheet.create({
  verseCard: { gap: spacing.xs },
  input: { flexGrow: 1, minHeight: 160, paddingHorizontal: spacing.xs },
});
