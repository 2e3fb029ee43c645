import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PrayerCard } from '../../components/prayer-card';
import { isRequestDue, listPrayerRequests, type PrayerRequest } from '../../core/prayers/prayer-repository';
import { useToday } from '../../hooks/use-current-time';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import { useRouteOption } from '../../hooks/use-route-option';
import { groupBy } from '../../lib/group-by';
import { ChipGroup } from '../../ui/chip-group';
import { EmptyState } from '../../ui/empty-state';
import { screenStyles } from '../../ui/screen';
import { SectionHeader } from '../../ui/section';
import { type ListSection, SectionedList } from '../../ui/sectioned-list';

const VIEWS = [
  { value: 'open', label: 'Praying' },
  { value: 'answered', label: 'Answered', icon: Sparkles },
] as const;

export function PrayerList(): ReactNode {
  const [{ value }, selectView] = useRouteOption('view', VIEWS);
  return (
    <>
      <View style={screenStyles.toolbar}>
        <ChipGroup label="Show" options={VIEWS} value={value} onChange={selectView} />
      </View>
      {value === 'open' ? <OpenRequests /> : <AnsweredRequests onShowOpen={() => selectView('open')} />}
    </>
  );
}

function useRequests(isAnswered: boolean): PrayerRequest[] | undefined {
  const today = useToday();
  return useDatabaseQuery(
    ['prayerRequests', today, isAnswered],
    (connection) => listPrayerRequests(connection, today, { isAnswered }),
    { keepsPreviousData: true },
  );
}

function buildSection(title: string, requests: PrayerRequest[], detail?: string): ListSection {
  return {
    key: title,
    header: <SectionHeader title={title} detail={detail} />,
    hasSeparateCards: true,
    rows: requests.map((request) => <PrayerCard key={request.id} request={request} />),
  };
}

function OpenRequests(): ReactNode {
  const today = useToday();
  const requests = useRequests(false);

  if (!requests) return null;
  const dueRequests = requests.filter((request) => isRequestDue(request, today));
  const prayedCount = dueRequests.filter(({ lastPrayedOn }) => lastPrayedOn === today).length;
  return (
    <SectionedList
      emptyState={
        <EmptyState
          period="evening"
          title="Who or what is on your heart?"
          action={{ label: 'Add a request', icon: Plus, onPress: () => router.navigate('/prayers/edit') }}
        />
      }
      sections={[
        buildSection('Today', dueRequests, `${prayedCount} of ${dueRequests.length}`),
        buildSection(
          'Other days',
          requests.filter((request) => !isRequestDue(request, today)),
        ),
      ]}
    />
  );
}

function AnsweredRequests({ onShowOpen }: { onShowOpen: () => void }): ReactNode {
  const { formatCount } = useFormatter();
  const requests = useRequests(true);
  return (
    <SectionedList
      emptyState={
        <EmptyState
          title="Answered prayers will gather here."
          action={{ label: 'See your requests', onPress: onShowOpen }}
        />
      }
      sections={
        requests &&
        [...groupBy(requests, ({ answeredOn }) => answeredOn?.slice(0, 4) ?? '')].map(
          ([year, yearRequests]) =>
            buildSection(year, yearRequests, formatCount(yearRequests.length, 'answer')),
        )
      }
    />
  );
}
