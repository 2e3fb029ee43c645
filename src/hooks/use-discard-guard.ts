import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirmation } from './use-confirmation';

interface DiscardGuardOptions {
  title: string;
  message: string;
  onDiscard?: () => void;
}

/**
 * While `hasUnsavedChanges`, asks before any navigation removes the screen. Returns a function that
 * turns the guard off, for leaving after a save.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  { onDiscard, ...texts }: DiscardGuardOptions,
): () => void {
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isDisabledRef.current) {
      if (!(await confirm({ ...texts, confirmLabel: 'Discard', cancelLabel: 'Keep editing' }))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
