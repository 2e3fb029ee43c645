import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from './theme';
import type { ColorName } from './tokens';

interface IconProps {
  /** Import icons singly, from `lucide-react-native/icons/<name>`: the index adds all of them to the bundle. */
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  strokeWidth = 1.75,
  isFilled,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        size={size}
        strokeWidth={strokeWidth}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
