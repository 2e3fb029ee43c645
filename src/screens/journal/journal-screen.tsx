import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { EntryDateSheet } from './entry-date-sheet';
import { EntryList } from './entry-list';
import { PrayerList } from './prayer-list';
import { LockedState } from '../../components/journal-gate';
import { getEntryPath } from '../../core/links/routes';
import { useToday } from '../../hooks/use-current-time';
import { useJournalLock } from '../../hooks/use-journal-lock';
import { useRouteOption } from '../../hooks/use-route-option';
import { IconButton } from '../../ui/icon-button';
import { Screen, screenStyles } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { TabHeader } from '../../ui/top-bar';

const SEGMENTS = [
  { value: 'entries', label: 'Entries' },
  { value: 'prayers', label: 'Prayer list' },
] as const;

export function JournalScreen(): ReactNode {
  const { isLocked } = useJournalLock();
  return (
    <Screen omittedInset="bottom">
      {isLocked ? (
        <>
          <TabHeader title="Journal" />
          <LockedState />
        </>
      ) : (
        <UnlockedJournal />
      )}
    </Screen>
  );
}

function UnlockedJournal(): ReactNode {
  const today = useToday();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const [{ value: segment }, selectSegment] = useRouteOption('segment', SEGMENTS);

  return (
    <>
      <TabHeader
        title="Journal"
        actions={
          <>
            <IconButton icon={Search} label="Search" onPress={() => router.push('/search?scope=journal')} />
            {segment === 'prayers' ? (
              <IconButton
                icon={Plus}
                variant="primary"
                label="New request"
                onPress={() => router.navigate('/prayers/edit')}
              />
            ) : (
              <>
                <IconButton
                  icon={CalendarDays}
                  label="Go to a date"
                  onPress={() => setIsDateSheetOpen(true)}
                />
                <IconButton
                  icon={Plus}
                  variant="primary"
                  label="Write today’s entry"
                  onPress={() => router.push(getEntryPath(today))}
                />
              </>
            )}
          </>
        }
      />
      <View style={screenStyles.toolbar}>
        <SegmentedControl label="Journal" options={SEGMENTS} value={segment} onChange={selectSegment} />
      </View>
      {segment === 'entries' ? <EntryList /> : <PrayerList />}
      {isDateSheetOpen && <EntryDateSheet onClose={() => setIsDateSheetOpen(false)} />}
    </>
  );
}
