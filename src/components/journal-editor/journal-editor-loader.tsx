import type { ReactNode } from 'react';

import { type JournalEditorState, useJournalEditor } from './use-journal-editor';
import { getJournalText, type JournalText } from '../../core/journal/journal-repository';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import type { LocalDate } from '../../lib/local-date';

interface JournalEditorLoaderProps {
  date: LocalDate;
  children: (editor: JournalEditorState) => ReactNode;
}

/** Loads the entry of `date`, then renders `children` with its editor state. */
export function JournalEditorLoader({ date, children }: JournalEditorLoaderProps): ReactNode {
  const initialText = useDatabaseQuery(['journalText', date], (connection) =>
    getJournalText(connection, date),
  );
  return (
    initialText && (
      <LoadedEditor key={date} date={date} initialText={initialText}>
        {children}
      </LoadedEditor>
    )
  );
}

function LoadedEditor({
  date,
  initialText,
  children,
}: JournalEditorLoaderProps & { initialText: JournalText }): ReactNode {
  return children(useJournalEditor(date, initialText));
}
