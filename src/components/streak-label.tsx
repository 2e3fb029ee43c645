import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useAnimatedNumber } from '../ui/use-animated-number';

/** Scales up briefly while the streak changes. */
export function StreakLabel({ streak, text }: { streak: number; text: string }): ReactNode {
  const animatedStreak = useAnimatedNumber(streak);
  const pulseStyle = useAnimatedStyle(() => {
    const remainingFraction = Math.min(1, Math.abs(streak - animatedStreak.get()));
    return { transform: [{ scale: 1 + 0.2 * Math.sin(remainingFraction * Math.PI) }] };
  });
  const color = streak > 0 ? 'accent' : 'textSecondary';

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`Current streak: ${streak}`}
      style={[styles.label, pulseStyle]}
    >
      <Icon icon={Flame} color={color} size={15} strokeWidth={2} />
      <Text variant="caption" weight="semibold" color={color} isCompact>
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
