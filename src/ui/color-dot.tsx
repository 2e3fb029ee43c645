import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ColorDotProps {
  /** A colour value, not a token name. */
  color: string;
  diameter?: number;
}

export function ColorDot({ color, diameter = 8 }: ColorDotProps): ReactNode {
  return (
    <View style={{ width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor: color }} />
  );
}
