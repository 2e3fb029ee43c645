import type { ReactNode } from 'react';

import { buildEntrySections } from './entry-sections';
import { BackBar } from '../../components/back-bar';
import { ScreenTitle } from '../../components/detail-screen';
import { JournalGate } from '../../components/journal-gate';
import { goBack } from '../../components/navigation';
import { VerseRoute } from '../../components/verse-route';
import { formatVerseLabel, type VerseId } from '../../core/bible/verse-ref';
import { listJournalPreviews } from '../../core/journal/journal-previews';
import { useFormatter } from '../../hooks/use-formatter';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { EmptyState } from '../../ui/empty-state';
import { Screen, screenStyles } from '../../ui/screen';
import { SectionHeader } from '../../ui/section';
import { SectionedList } from '../../ui/sectioned-list';

export function CitingEntriesScreen(): ReactNode {
  return (
    <JournalGate>
      <VerseRoute>{({ displayId }) => <CitingEntries displayId={displayId} />}</VerseRoute>
    </JournalGate>
  );
}

function CitingEntries({ displayId }: { displayId: VerseId }): ReactNode {
  const { formatDate } = useFormatter();
  const { items, loadMore } = usePagedQuery(['citingEntries', displayId], (connection, limit) =>
    listJournalPreviews(connection, { limit, citedDisplayId: displayId }),
  );
  const label = formatVerseLabel(displayId);

  return (
    <Screen>
      <BackBar />
      <SectionedList
        sections={
          items &&
          buildEntrySections(items, (month) => <SectionHeader title={formatDate(month, 'monthYear')} />)
        }
        onEndReached={loadMore}
        ListHeaderComponent={<ScreenTitle title={label} subtitle="In your journal" />}
        ListHeaderComponentStyle={screenStyles.listHeader}
        emptyState={
          <EmptyState title={`No entry mentions ${label}.`} action={{ label: 'Go back', onPress: goBack }} />
        }
      />
    </Screen>
  );
}
