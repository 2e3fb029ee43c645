import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';

import { EntryDateSheet } from './entry-date-sheet';
import { EntryList } from './entry-list';
import { LockedState } from '../../components/journal-gate';
import { useToday } from '../../hooks/use-current-time';
import { useJournalLock } from '../../hooks/use-journal-lock';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/top-bar';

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

  return (
    <>
      <TabHeader
        title="Journal"
        actions={
          <>
            <IconButton icon={Search} label="Search" onPress={() => router.push('/search?scope=journal')} />
            <IconButton icon={CalendarDays} label="Go to a date" onPress={() => setIsDateSheetOpen(true)} />
            <IconButton
              icon={Plus}
              variant="primary"
              label="Write today’s entry"
              onPress={() => router.push(`/journal/${today}`)}
            />
          </>
        }
      />
      <EntryList />
      {isDateSheetOpen && <EntryDateSheet onClose={() => setIsDateSheetOpen(false)} />}
    </>
  );
}
