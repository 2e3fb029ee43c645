import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_COLORS, type ButtonVariant, DISABLED_OPACITY } from './button-variants';
import { Icon } from './icon';
import { useColors } from './theme';
import { radii, sizes } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  variant?: ButtonVariant;
  diameter?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'muted',
  diameter = 40,
  isFilled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.target, props.disabled && { opacity: DISABLED_OPACITY }, style]}
      {...props}
    >
      <View
        style={[
          styles.circle,
          { width: diameter, height: diameter, backgroundColor: background && colors[background] },
        ]}
      >
        <Icon icon={icon} color={foreground} isFilled={isFilled} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
