import { useEffect, useEffectEvent } from 'react';
import type { AppStateStatus } from 'react-native';

import { useServices } from './use-services';

export function useAppStateListener(listener: (status: AppStateStatus) => void): void {
  const { appState } = useServices();
  const onChange = useEffectEvent(listener);
  useEffect(() => appState.addChangeListener((status) => onChange(status)), [appState]);
}
