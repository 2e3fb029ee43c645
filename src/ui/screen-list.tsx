import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { screenStyles, ScreenScrollView } from './screen';
import { spacing } from './tokens';

export interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'ListEmptyComponent'> {
  /** Undefined while loading, when nothing is drawn. */
  data: readonly Item[] | undefined;
  /** Replaces the list, with its header and footer, when `data` is empty. */
  emptyState?: ReactNode;
}

/** The virtualised body of a screen. */
export function ScreenList<Item>({ data, emptyState, ...props }: ScreenListProps<Item>): ReactNode {
  if (data === undefined) return null;
  if (data.length === 0 && emptyState) return <ScreenScrollView>{emptyState}</ScreenScrollView>;
  return (
    <FlashList
      data={data}
      contentContainerStyle={screenStyles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would keep a new first item above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

/** The `ItemSeparatorComponent` of a list of separate cards. */
export function CardGap(): ReactNode {
  return <View style={{ height: spacing.md }} />;
}
