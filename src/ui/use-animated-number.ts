import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Starts at `value` and animates to each later one. `withTiming` respects Reduce Motion. */
export function useAnimatedNumber(value: number, durationMs = 300): SharedValue<number> {
  const animatedValue = useSharedValue(value);
  useEffect(() => {
    animatedValue.set(withTiming(value, { duration: durationMs }));
  }, [animatedValue, value, durationMs]);
  return animatedValue;
}
