import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from './text';
import { useColors } from './theme';
import { type ColorName, radii, sizes } from './tokens';
import { useAnimatedNumber } from './use-animated-number';

interface DayCircleProps {
  isFilled: boolean;
  /** How the circle is drawn while it is not filled. */
  emptyStyle?: 'muted' | 'ring' | 'none';
  emptyTextColor?: ColorName;
  children: ReactNode;
}

/** The drawing of one cell of a seven-day grid. Its parent is the control, with `dayCellStyle`. */
export function DayCircle({
  isFilled,
  emptyStyle = 'muted',
  emptyTextColor = 'textSecondary',
  children,
}: DayCircleProps): ReactNode {
  const colors = useColors();
  const progress = useAnimatedNumber(isFilled ? 1 : 0, 160);
  const fillStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const textColor = emptyStyle === 'ring' ? 'primary' : emptyTextColor;

  return (
    <View style={[styles.circle, emptyStyle === 'muted' && { backgroundColor: colors.surfaceMuted }]}>
      {emptyStyle === 'ring' && (
        <View style={[styles.layer, { borderWidth: 1.5, borderColor: colors.primary }]} />
      )}
      <Animated.View style={[styles.layer, { backgroundColor: colors.primary }, fillStyle]} />
      {typeof children === 'object' ? (
        children
      ) : (
        <Text
          variant="label"
          weight={isFilled || emptyStyle !== 'none' ? 'semibold' : 'medium'}
          color={isFilled ? 'onPrimary' : textColor}
          isCompact
        >
          {children}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: `${100 / 7}%`,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: '88%',
    maxWidth: 36,
    // Yoga applies the aspect ratio before the maximum width.
    maxHeight: 36,
    aspectRatio: 1,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  layer: { position: 'absolute', inset: 0, borderRadius: radii.pill },
});

export const dayCellStyle = styles.cell;
