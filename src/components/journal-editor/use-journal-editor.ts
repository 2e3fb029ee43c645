import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { getJournalText, type JournalText, saveJournalEntry } from '../../core/journal/journal-repository';
import { useAction } from '../../hooks/use-action';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDraft } from '../../hooks/use-draft';
import { useExitListener } from '../../hooks/use-exit-listener';
import { useServices } from '../../hooks/use-services';
import type { LocalDate } from '../../lib/local-date';

const IDLE_SAVE_DELAY_MS = 1000;
const MAX_SAVE_DELAY_MS = 5000;

export type SaveStatus = 'saved' | 'pending' | 'failed';

export interface JournalEditorState {
  date: LocalDate;
  text: JournalText;
  status: SaveStatus;
  changeText: (changes: Partial<JournalText>) => void;
  saveNow: () => void;
}

/** Holds the text of the entry of `date` while it is edited, and saves it automatically. */
export function useJournalEditor(date: LocalDate, initialText: JournalText): JournalEditorState {
  const { database } = useServices();
  const { initialDraft, storeDraft, clearDraft } = useDraft(`journal:${date}`);
  const [text, setText] = useState({ ...initialText, ...initialDraft });
  const [status, setStatus] = useState<SaveStatus>(initialDraft ? 'failed' : 'saved');
  /** The latest text, until a write of it has committed. */
  const unsavedTextRef = useRef(initialDraft ? text : null);

  const { mutate: writeText } = useDatabaseMutation(
    (connection, nextText: JournalText, context) =>
      saveJournalEntry(connection, { ...nextText, date }, context),
    {
      onSuccess(_result, savedText) {
        clearDraft();
        if (savedText !== unsavedTextRef.current) return;
        unsavedTextRef.current = null;
        setStatus('saved');
      },
      onError(failedText) {
        storeDraft(failedText);
        setStatus('failed');
      },
    },
  );

  function saveNow(): void {
    if (unsavedTextRef.current) writeText(unsavedTextRef.current);
  }
  const scheduleSave = useDebouncedCallback(saveNow, IDLE_SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });
  useExitListener(() => {
    scheduleSave.cancel();
    saveNow();
  });

  // A screen above this one can edit the same entry, and the next autosave would overwrite that.
  const { mutate: reloadText } = useAction(
    () => database.runRead((connection) => getJournalText(connection, date)),
    {
      errorMessage: 'This entry couldn’t be refreshed.',
      onSuccess(storedText) {
        if (!unsavedTextRef.current) setText(storedText);
      },
    },
  );
  useFocusEffect(useCallback(() => reloadText(), [reloadText]));

  function changeText(changes: Partial<JournalText>): void {
    const nextText = { ...(unsavedTextRef.current ?? text), ...changes };
    unsavedTextRef.current = nextText;
    setText(nextText);
    setStatus('pending');
    scheduleSave();
  }

  return { date, text, status, changeText, saveNow };
}
