import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { ListRow, type ListRowProps } from './list-row';
import { useColors } from './theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'accessory'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...props}
      trailing={
        <Switch
          accessibilityLabel={props.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.onIllustration}
        />
      }
    />
  );
}
