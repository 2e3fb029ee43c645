import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';

import { DetailScreen } from '../../components/detail-screen';
import { usePreference, useUpdatePreferences } from '../../hooks/use-preference';
import { capitalize } from '../../lib/text';
import { CardList } from '../../ui/card';
import { RadioRow } from '../../ui/radio-row';

const OPTIONS = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function AppearanceScreen(): ReactNode {
  const appearance = usePreference('appearance');
  const updatePreferences = useUpdatePreferences();
  return (
    <DetailScreen title="Appearance" subtitle="System follows your phone’s light or dark setting.">
      <CardList role="radiogroup" aria-label="Appearance">
        {OPTIONS.map(({ value, icon }) => (
          <RadioRow
            key={value}
            icon={icon}
            title={capitalize(value)}
            isSelected={value === appearance}
            onPress={() => updatePreferences({ appearance: value })}
          />
        ))}
      </CardList>
    </DetailScreen>
  );
}
