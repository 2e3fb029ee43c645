import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { BackBar } from '../../components/back-bar';
import { ItemActions } from '../../components/item-actions';
import { JournalEditor } from '../../components/journal-editor/journal-editor';
import { JournalEditorLoader } from '../../components/journal-editor/journal-editor-loader';
import { SaveStatusLabel } from '../../components/journal-editor/save-status-label';
import type { JournalEditorState } from '../../components/journal-editor/use-journal-editor';
import { JournalGate } from '../../components/journal-gate';
import { goBack } from '../../components/navigation';
import { NotFoundScreen } from '../../components/not-found-screen';
import { EMPTY_JOURNAL_TEXT, isBlank } from '../../core/journal/journal-repository';
import { useConfirmation } from '../../hooks/use-confirmation';
import { isLocalDate } from '../../lib/local-date';
import { Screen } from '../../ui/screen';

export function JournalEntryScreen(): ReactNode {
  const { date } = useLocalSearchParams<{ date: string }>();
  if (!isLocalDate(date)) return <NotFoundScreen title="That date doesn’t exist." />;
  return (
    <JournalGate>
      <JournalEditorLoader date={date}>{(editor) => <EntryEditor editor={editor} />}</JournalEditorLoader>
    </JournalGate>
  );
}

function EntryEditor({ editor }: { editor: JournalEditorState }): ReactNode {
  const { focus } = useLocalSearchParams();
  const confirm = useConfirmation();

  async function confirmAndDelete(): Promise<void> {
    if (
      !(await confirm({
        title: 'Delete this entry?',
        message: 'This can’t be undone.',
        confirmLabel: 'Delete',
      }))
    )
      return;
    editor.changeText(EMPTY_JOURNAL_TEXT);
    goBack();
  }

  return (
    <Screen>
      <BackBar
        actions={
          <>
            <SaveStatusLabel editor={editor} />
            {!isBlank(editor.text) && (
              <ItemActions
                menuActions={[
                  { title: 'Delete', icon: Trash, isDestructive: true, onPress: confirmAndDelete },
                ]}
              />
            )}
          </>
        }
      />
      <JournalEditor editor={editor} autoFocus={focus !== undefined || isBlank(editor.text)} />
    </Screen>
  );
}
