import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from './error-boundary';
import { useAppStateListener } from '../hooks/use-app-state-listener';
import { usePreference } from '../hooks/use-preference';
import { useColors } from '../ui/theme';

/** The `screenLayout` of a navigator. An error in one screen leaves the navigation working. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <ErrorBoundary>{children}</ErrorBoundary>
      <PrivacyCover />
    </>
  );
}

/** Hides the screen in the iOS app switcher. The native blur covers only the root view, not a modal. */
function PrivacyCover(): ReactNode {
  const colors = useColors();
  const isLockEnabled = usePreference('isJournalLockEnabled');
  const [isActive, setIsActive] = useState(true);
  useAppStateListener((status) => setIsActive(status === 'active'));

  if (isActive || !isLockEnabled) return null;
  return (
    <View
      aria-label="Hidden by the journal lock"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    />
  );
}
