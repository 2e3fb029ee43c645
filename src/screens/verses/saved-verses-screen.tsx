import type { ReactNode } from 'react';

import { HighlightList, NoteList, PinList } from './saved-verse-lists';
import { BackBar } from '../../components/back-bar';
import { ScreenTitle } from '../../components/detail-screen';
import { useRouteOption } from '../../hooks/use-route-option';
import { Screen, screenStyles } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Column } from '../../ui/stack';

const SEGMENTS = [
  { value: 'notes', label: 'Notes', List: NoteList },
  { value: 'highlights', label: 'Highlights', List: HighlightList },
  { value: 'pins', label: 'Pins', List: PinList },
] as const;

export function SavedVersesScreen(): ReactNode {
  const [{ value, List }, selectSegment] = useRouteOption('segment', SEGMENTS);
  return (
    <Screen>
      <BackBar />
      <Column style={screenStyles.toolbar}>
        <ScreenTitle title="Your verses" />
        <SegmentedControl label="Your verses" options={SEGMENTS} value={value} onChange={selectSegment} />
      </Column>
      <List />
    </Screen>
  );
}
