import { useRef, useState } from 'react';

import { goBack } from '../../components/navigation';
import type { VerseId } from '../../core/bible/verse-ref';
import { MAX_NOTE_LENGTH, restoreNote, saveNote } from '../../core/verses/note-repository';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useDraft } from '../../hooks/use-draft';
import { useExitListener } from '../../hooks/use-exit-listener';
import { countCharacters } from '../../lib/text';
import { showErrorToast, showToast } from '../../ui/toast';

interface NoteEditor {
  body: string;
  /** Positive when `body` is too long to save. */
  excessLength: number;
  setBody: (body: string) => void;
  saveAndClose: () => void;
  deleteAndClose: () => void;
}

export function useNoteEditor(verseId: VerseId, storedBody: string): NoteEditor {
  const { initialDraft, storeDraft, clearDraft } = useDraft(`note:${verseId}`);
  // Null while there is nothing to save, so that a change made on another screen is shown, not overwritten.
  const [editedBody, setEditedBody] = useState(initialDraft?.body ?? null);
  if (editedBody === storedBody) setEditedBody(null);
  const body = editedBody ?? storedBody;
  const isClosingRef = useRef(false);
  const excessLength = countCharacters(body) - MAX_NOTE_LENGTH;

  const { mutate: undoDeletion } = useDatabaseMutation(restoreNote, { onSuccess: () => setEditedBody(null) });
  const { mutate: writeNote } = useDatabaseMutation(saveNote, {
    onSuccess(deletedNote) {
      clearDraft();
      if (deletedNote) showToast('Note deleted', { label: 'Undo', onPress: () => undoDeletion(deletedNote) });
    },
    onError() {
      isClosingRef.current = false;
      storeDraft({ body });
    },
  });

  const disableGuard = useDiscardGuard(excessLength > 0, {
    title: 'This note is too long to save',
    message: 'Shorten it, or discard your changes.',
    onDiscard() {
      isClosingRef.current = true;
      clearDraft();
    },
  });

  useExitListener(() => {
    if (isClosingRef.current || editedBody === null) return;
    if (excessLength > 0) storeDraft({ body });
    else writeNote({ verseId, body }, { onSuccess: () => setEditedBody(null) });
  });

  function writeAndClose(nextBody: string): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    writeNote(
      { verseId, body: nextBody },
      {
        onSuccess() {
          disableGuard();
          goBack();
        },
      },
    );
  }

  return {
    body,
    excessLength,
    setBody: setEditedBody,
    saveAndClose: () =>
      excessLength > 0 ? showErrorToast('Shorten the note to save it.') : writeAndClose(body),
    deleteAndClose: () => writeAndClose(''),
  };
}
