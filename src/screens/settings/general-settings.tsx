import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import { useActiveTranslation } from '../../hooks/use-active-translation';
import { useFormatter } from '../../hooks/use-formatter';
import { usePreference } from '../../hooks/use-preference';
import { useSettings } from '../../hooks/use-settings';
import { capitalize } from '../../lib/text';
import { CardList } from '../../ui/card';
import { Field } from '../../ui/field';
import { ListRow } from '../../ui/list-row';

export function GeneralSettings(): ReactNode {
  const { formatWeekday } = useFormatter();
  const translation = useActiveTranslation();
  const settings = useSettings();
  const appearance = usePreference('appearance');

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
      </CardList>
    </Field>
  );
}
