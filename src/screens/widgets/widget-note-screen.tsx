import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BackBar } from '../../components/back-bar';
import { ScreenTitle } from '../../components/detail-screen';
import { formatVerseLabel } from '../../core/bible/verse-ref';
import { updateSettings } from '../../core/settings/settings-repository';
import { listNotes } from '../../core/verses/note-repository';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useSettings } from '../../hooks/use-settings';
import { createExcerpt } from '../../lib/text-excerpt';
import { PlaceholderRow } from '../../ui/placeholder-row';
import { RadioRow } from '../../ui/radio-row';
import { Screen, screenStyles } from '../../ui/screen';
import { SectionedList } from '../../ui/sectioned-list';

const MAX_EXCERPT_LENGTH = 80;

export function WidgetNoteScreen(): ReactNode {
  const settings = useSettings();
  const { items: notes, loadMore } = usePagedQuery(['widgetNotes'], (connection, limit) =>
    listNotes(connection, { limit }),
  );
  const { mutate: saveSettings } = useDatabaseMutation(updateSettings);

  const renderOption = (widgetNoteId: string | null, title: string, subtitle: string): ReactElement => (
    <RadioRow
      key={widgetNoteId ?? 'latest'}
      title={title}
      subtitle={subtitle}
      isSelected={widgetNoteId === settings?.widgetNoteId}
      onPress={() => saveSettings({ widgetNoteId })}
    />
  );
  const noteRows = notes?.map(({ id, displayId, body }) =>
    renderOption(id, formatVerseLabel(displayId), createExcerpt(body, MAX_EXCERPT_LENGTH)),
  );
  const placeholder = (
    <PlaceholderRow key="empty" text="No notes yet. Tap a verse in the Bible to write one." />
  );

  return (
    <Screen>
      <BackBar />
      <SectionedList
        onEndReached={loadMore}
        ListHeaderComponent={
          <View style={screenStyles.listHeader}>
            <ScreenTitle title="Note to show" subtitle="The pinned note widget shows the one you choose." />
          </View>
        }
        sections={
          noteRows && [
            { key: 'latest', rows: [renderOption(null, 'Latest note', 'The one you wrote or edited last')] },
            { key: 'notes', rows: noteRows.length > 0 ? noteRows : [placeholder] },
          ]
        }
      />
    </Screen>
  );
}
