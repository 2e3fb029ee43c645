import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from './theme';
import { useAnimatedNumber } from './use-animated-number';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** 0 to 100. */
  percent: number;
  diameter: number;
  strokeWidth: number;
  /** The text in the centre, which also conveys the progress to a screen reader. */
  children: ReactNode;
}

export function ProgressRing({ percent, diameter, strokeWidth, children }: ProgressRingProps): ReactNode {
  const colors = useColors();
  const circle = {
    cx: diameter / 2,
    cy: diameter / 2,
    r: (diameter - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const animatedPercent = useAnimatedNumber(percent);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedPercent.get() / 100),
  }));

  return (
    <View style={[styles.ring, { width: diameter, height: diameter, padding: strokeWidth * 1.5 }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.surfaceMuted} />
          <AnimatedCircle
            {...circle}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
