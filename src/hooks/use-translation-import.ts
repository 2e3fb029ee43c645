import { useSyncExternalStore } from 'react';

import { useAction } from './use-action';
import { useServices } from './use-services';
import type { ImportProgress } from '../core/bible/translation-importer';

interface TranslationImport {
  /** Null when no import is running. */
  progress: ImportProgress | null;
  hasFailed: boolean;
  startImport: (translationId: string) => void;
}

export function useTranslationImport(onReady?: () => void): TranslationImport {
  const { translationImporter } = useServices();
  const progress = useSyncExternalStore(
    translationImporter.addProgressListener,
    translationImporter.getProgress,
  );
  const { mutate, isError } = useAction(translationImporter.startImport, {
    errorMessage: 'The Bible couldn’t be prepared. Check that your phone has free space, then try again.',
    onSuccess(outcome) {
      if (outcome === 'ready') onReady?.();
    },
  });
  return { progress, hasFailed: isError, startImport: mutate };
}
