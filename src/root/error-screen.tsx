import type { ReactNode } from 'react';

import { EmptyState } from '../ui/empty-state';
import { Screen, ScreenScrollView } from '../ui/screen';
import { Text } from '../ui/text';

interface ErrorScreenProps {
  title: string;
  message: string;
  error: Error;
  onRetry: () => void;
}

export function ErrorScreen({ title, message, error, onRetry }: ErrorScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          period="night"
          title={title}
          message={message}
          action={{ label: 'Try again', onPress: onRetry }}
        >
          <Text variant="caption" color="textSecondary" align="center" selectable>
            {error.message}
          </Text>
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
