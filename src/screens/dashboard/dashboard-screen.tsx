import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildDashboardSections } from './dashboard-sections';
import { ExportReminder } from './export-reminder';
import { DailyVerseCard } from '../../components/daily-verse-card';
import { getDashboard } from '../../core/dashboard/dashboard-repository';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import { type DayPeriod, getDayPeriod } from '../../lib/day-period';
import { IconButton } from '../../ui/icon-button';
import { Screen, screenStyles } from '../../ui/screen';
import { SectionedList } from '../../ui/sectioned-list';
import { Column } from '../../ui/stack';
import { sizes } from '../../ui/tokens';
import { TabHeader } from '../../ui/top-bar';

const GREETINGS: Record<DayPeriod, string> = {
  morning: 'Good morning',
  day: 'Good afternoon',
  evening: 'Good evening',
  night: 'Good evening',
};

export function DashboardScreen(): ReactNode {
  const { today, time, timeZone } = useCurrentTime();
  const { formatDate } = useFormatter();
  const dashboard = useDatabaseQuery(
    ['dashboard', today, timeZone],
    (connection) => getDashboard(connection, { today, timeZone }),
    { keepsPreviousData: true },
  );

  return (
    <Screen omittedInset="bottom">
      {dashboard && (
        <SectionedList
          sections={buildDashboardSections(dashboard, today)}
          ListHeaderComponentStyle={screenStyles.listHeader}
          ListHeaderComponent={
            <>
              <View style={styles.header}>
                <TabHeader
                  overline={formatDate(today, 'weekdayMonthDay')}
                  title={GREETINGS[getDayPeriod(time)]}
                  actions={
                    <>
                      <IconButton icon={Search} label="Search" onPress={() => router.push('/search')} />
                      <IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />
                    </>
                  }
                />
              </View>
              <Column gap="md">
                <DailyVerseCard verse={dashboard.devotionalFlow.verse} />
                <ExportReminder />
              </Column>
            </>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -sizes.screenMargin },
});
