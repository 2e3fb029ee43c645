import { router } from 'expo-router';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { type ReactNode, useState } from 'react';

import { HabitsWidgetPreview } from './habits-widget-preview';
import { NoteWidgetPreview } from './note-widget-preview';
import { VerseWidgetPreview } from './verse-widget-preview';
import { WidgetInstructions } from './widget-instructions';
import { DetailScreen } from '../../components/detail-screen';
import type { WidgetSize } from '../../core/widgets/widget-layout';
import { readWidgetSnapshot } from '../../core/widgets/widget-snapshot';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useSettings } from '../../hooks/use-settings';
import { CardList } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SegmentedControl } from '../../ui/segmented-control';
import { Row } from '../../ui/stack';

const SIZE_OPTIONS = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Medium' },
] as const;

export function WidgetPreviewScreen(): ReactNode {
  const { today, timeZone } = useCurrentTime();
  const settings = useSettings();
  const [size, setSize] = useState<WidgetSize>('medium');
  const snapshot = useDatabaseQuery(
    ['widgetSnapshot', today, timeZone],
    (connection) => readWidgetSnapshot(connection, { today, timeZone }),
    { keepsPreviousData: true },
  );

  return (
    <DetailScreen title="Widget preview" subtitle="What your widgets show right now.">
      {snapshot && settings && (
        <>
          <SegmentedControl label="Widget size" options={SIZE_OPTIONS} value={size} onChange={setSize} />
          <Row wrap gap="md" justify="center" align="flex-start">
            <VerseWidgetPreview content={snapshot.days[0].verse} size={size} />
            <HabitsWidgetPreview content={snapshot.days[0].habits} size={size} />
            <NoteWidgetPreview content={snapshot.note} size={size} />
          </Row>
          <CardList>
            <ListRow
              icon={StickyNote}
              title="Note to show"
              value={settings.widgetNoteId === null ? 'Latest note' : snapshot.note.heading}
              onPress={() => router.push('/settings/widget-note')}
            />
          </CardList>
          <WidgetInstructions />
        </>
      )}
    </DetailScreen>
  );
}
