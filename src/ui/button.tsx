import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_COLORS, type ButtonVariant, DISABLED_OPACITY } from './button-variants';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** A `small` button is drawn 38 points high inside a full touch target. */
  size?: 'large' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Drawn before the label, such as a colour dot. */
  leading?: ReactNode;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  leading,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = BUTTON_COLORS[variant];
  const isSmall = size === 'small';
  const iconSize = isSmall ? 16 : 18;

  return (
    <Touchable style={[styles.target, props.disabled && { opacity: DISABLED_OPACITY }, style]} {...props}>
      <View
        style={[
          styles.pill,
          styles[size],
          background ? { backgroundColor: colors[background] } : styles.unfilled,
        ]}
      >
        {leading}
        {icon && <Icon icon={icon} color={foreground} size={iconSize} />}
        <Text
          variant={isSmall && background ? 'label' : 'body'}
          weight={isSmall ? 'medium' : 'semibold'}
          color={foreground}
          align="center"
          isCompact={isSmall}
          numberOfLines={isSmall ? 1 : undefined}
          // Keeps the chapter number of a long book name.
          ellipsizeMode="middle"
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={iconSize} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderRadius: radii.sheet },
  large: { minHeight: 52, paddingHorizontal: spacing.xxl, paddingVertical: spacing.sm, gap: spacing.sm },
  small: { minHeight: 38, paddingHorizontal: 14, gap: 6 },
  unfilled: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
