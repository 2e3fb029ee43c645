import { useEffect, useRef } from 'react';

import { useServices } from './use-services';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Returns a function that asks before a destructive action and resolves to the user's answer. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const { dialogs } = useServices();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return async ({ confirmLabel, cancelLabel = 'Cancel', ...texts }) => {
    const choice = await dialogs.showDialog({
      ...texts,
      actions: [{ value: 'confirm', label: confirmLabel, isDestructive: true }],
      cancelLabel,
    });
    // The system's alert stays open when the journal lock removes the screen under it.
    return choice !== null && isMountedRef.current;
  };
}
