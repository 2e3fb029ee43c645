import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAppStateListener } from './use-app-state-listener';

/** Calls `listener` when the screen loses focus or unmounts, and when the app leaves the foreground. */
export function useExitListener(listener: () => void): void {
  const isFocused = useIsFocused();
  const onExit = useEffectEvent(listener);

  useEffect(() => (isFocused ? () => onExit() : undefined), [isFocused]);
  useAppStateListener((status) => {
    if (status !== 'active') listener();
  });
}
