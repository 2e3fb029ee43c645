import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';

import { ReadingPlanCard } from '../../components/reading-plan-card';
import { formatVerseLabel } from '../../core/bible/verse-ref';
import { getVerse } from '../../core/bible/verse-repository';
import { getVersePath } from '../../core/links/routes';
import { listReadingPlans } from '../../core/reading/reading-plan-repository';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { usePreference } from '../../hooks/use-preference';
import { CardList } from '../../ui/card';
import { ListRow } from '../../ui/list-row';

export function ReadingShortcuts(): ReactNode {
  const plans = useDatabaseQuery(['readingPlans'], listReadingPlans);
  const lastReadVerseId = usePreference('lastReadVerseId');
  const lastReadVerse = useDatabaseQuery(
    ['lastReadVerse', lastReadVerseId],
    async (connection) => (lastReadVerseId === null ? null : getVerse(connection, lastReadVerseId)),
    { keepsPreviousData: true },
  );

  return (
    <>
      {plans?.map((plan) => plan.nextDay && <ReadingPlanCard key={plan.id} plan={plan} />)}
      <CardList>
        {lastReadVerse && (
          <ListRow
            icon={BookOpen}
            title="Continue reading"
            value={formatVerseLabel(lastReadVerse.displayId)}
            onPress={() => router.push(getVersePath(lastReadVerse.verseId, 'bible'))}
          />
        )}
        <ListRow icon={CalendarCheck} title="Reading plans" onPress={() => router.push('/reading-plans')} />
      </CardList>
    </>
  );
}
