import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '../../ui/empty-state';

export function SegmentEmptyState({ noun, ...props }: EmptyStateProps & { noun: string }): ReactNode {
  return (
    <EmptyState
      {...props}
      action={{ label: `Add a ${noun}`, icon: Plus, onPress: () => router.navigate(`/${noun}s/form`) }}
    />
  );
}
