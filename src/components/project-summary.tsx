import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ItemCounts } from '../core/projects/project-repository';
import type { Formatter } from '../lib/formatter';
import { ColorDot } from '../ui/color-dot';
import { radii } from '../ui/tokens';

/** Appended to a six-digit colour. */
const TINT_ALPHA = '2E';

export function ProjectBadge({ colour }: { colour: string }): ReactNode {
  return (
    <View style={{ padding: 13, borderRadius: radii.pill, backgroundColor: colour + TINT_ALPHA }}>
      <ColorDot color={colour} diameter={14} />
    </View>
  );
}

/** Returns, for example, "1 goal · 3 habits". A line cannot break between a count and its noun. */
export function formatItemCounts(counts: ItemCounts | undefined, { formatCount }: Formatter): string {
  if (!counts) return 'No items yet';
  return Object.entries(counts)
    .map(([kind, count]) =>
      formatCount(count, kind === 'prayerRequest' ? 'prayer' : kind).replace(' ', '\u00A0'),
    )
    .join(' · ');
}
