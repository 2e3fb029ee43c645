import type { ReactNode } from 'react';

import { Text } from './text';
import { spacing } from './tokens';

/** Stands in a card that has no rows yet. */
export function PlaceholderRow({ text }: { text: string }): ReactNode {
  return (
    <Text variant="label" weight="regular" color="textSecondary" style={{ padding: spacing.lg }}>
      {text}
    </Text>
  );
}
