import type { ReactNode } from 'react';

import { BackBar } from './back-bar';
import { goBack } from './navigation';
import { EmptyState } from '../ui/empty-state';
import { Screen, ScreenScrollView } from '../ui/screen';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export function NotFoundScreen({
  title = 'This page doesn’t exist.',
  message = 'The link may be old or mistyped.',
}: NotFoundScreenProps): ReactNode {
  return (
    <Screen>
      <BackBar />
      <ScreenScrollView>
        <EmptyState
          period="evening"
          title={title}
          message={message}
          action={{ label: 'Go back', onPress: goBack }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
