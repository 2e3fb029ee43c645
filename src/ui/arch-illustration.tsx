import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LandscapeBackground } from './landscape-background';
import type { DayPeriod } from '../lib/day-period';

export function ArchIllustration({ period, width }: { period: DayPeriod; width: number }): ReactNode {
  return (
    <View
      style={{
        width,
        height: Math.round(width * 1.19),
        borderRadius: width / 8,
        borderTopLeftRadius: width / 2,
        borderTopRightRadius: width / 2,
        overflow: 'hidden',
      }}
    >
      <LandscapeBackground period={period} hillHeight={width / 2} />
    </View>
  );
}
