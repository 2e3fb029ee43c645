import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import { ExactAlarmRow } from '../../components/exact-alarm-row';
import { ListReminderBanner } from '../../components/reminder-banner';
import { useActiveTranslation } from '../../hooks/use-active-translation';
import { useFormatter } from '../../hooks/use-formatter';
import { useNotificationsToggle } from '../../hooks/use-notifications-toggle';
import { usePreference } from '../../hooks/use-preference';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { capitalize } from '../../lib/text';
import { CardList } from '../../ui/card';
import { Field } from '../../ui/field';
import { ListRow } from '../../ui/list-row';
import { SwitchRow } from '../../ui/switch-row';

export function GeneralSettings(): ReactNode {
  const { formatWeekday } = useFormatter();
  const translation = useActiveTranslation();
  const settings = useSettings();
  const appearance = usePreference('appearance');
  const { openExactAlarmSettings } = useServices().notifications;
  const setNotificationsOn = useNotificationsToggle();

  return (
    <Field label="General">
      <CardList>
        <ListRow
          icon={BookOpen}
          title="Translation"
          value={translation === null ? 'None' : translation?.abbreviation}
          onPress={() => router.push('/settings/translation')}
        />
        <ListRow
          icon={CalendarDays}
          title="Week starts on"
          value={settings && formatWeekday(settings.weekStart, 'long')}
          onPress={() => router.push('/settings/week-start')}
        />
        <ListRow
          icon={SunMoon}
          title="Appearance"
          value={capitalize(appearance)}
          onPress={() => router.push('/settings/appearance')}
        />
        {settings && (
          <SwitchRow
            icon={Bell}
            title="Notifications"
            isOn={settings.notificationsOn}
            onChange={setNotificationsOn}
          />
        )}
        {settings?.notificationsOn && openExactAlarmSettings && (
          <ExactAlarmRow openSettings={openExactAlarmSettings} />
        )}
        <ListRow icon={LayoutGrid} title="Widget preview" onPress={() => router.push('/settings/widgets')} />
      </CardList>
      <ListReminderBanner collections={['habits', 'deadlines']} />
    </Field>
  );
}
