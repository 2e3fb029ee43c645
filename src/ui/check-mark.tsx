import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from './icon';
import { useColors } from './theme';
import { useAnimatedNumber } from './use-animated-number';

const SIZE = 26;

export interface CheckMarkProps {
  isChecked: boolean;
  shape?: 'circle' | 'square';
}

/** The drawing of a checkbox or a radio button. Its parent is the control. */
export function CheckMark({ isChecked, shape = 'circle' }: CheckMarkProps): ReactNode {
  const colors = useColors();
  const progress = useAnimatedNumber(isChecked ? 1 : 0, 160);
  const fillStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.6 + 0.4 * progress.get() }],
  }));
  const borderRadius = shape === 'circle' ? SIZE / 2 : 8;

  return (
    <View style={styles.box}>
      <View style={[styles.layer, { borderRadius, borderWidth: 1.25, borderColor: colors.outline }]} />
      <Animated.View style={[styles.layer, { borderRadius, backgroundColor: colors.primary }, fillStyle]}>
        <Icon icon={Check} color="onPrimary" size={15} strokeWidth={3} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: SIZE, height: SIZE },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
