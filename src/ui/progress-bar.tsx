import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from './theme';
import { radii } from './tokens';
import { useAnimatedNumber } from './use-animated-number';

interface ProgressBarProps {
  /** 0 to 100. */
  percent: number;
  /** The accessibility label. */
  label: string;
}

export function ProgressBar({ percent, label }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const animatedPercent = useAnimatedNumber(percent);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors.primary }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
});
