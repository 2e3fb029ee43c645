import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { ListRow, type ListRowProps } from './list-row';
import { useColors } from './theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** A control before the switch, such as a time picker. */
  accessory?: ReactNode;
}

export function SwitchRow({ isOn, onChange, accessory, ...props }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...props}
      trailing={
        <>
          {accessory}
          <Switch
            aria-label={props.title}
            value={isOn}
            onValueChange={onChange}
            trackColor={{ false: colors.outline, true: colors.primary }}
            thumbColor={colors.onIllustration}
          />
        </>
      }
    />
  );
}
