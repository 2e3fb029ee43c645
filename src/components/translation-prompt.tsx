import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ImportProgressCard } from './import-progress-card';
import { useTranslationImport } from '../hooks/use-translation-import';
import { EmptyState } from '../ui/empty-state';
import { ScreenScrollView } from '../ui/screen';

/** The body of a Bible screen while no translation is on this device. */
export function TranslationPrompt(): ReactNode {
  const { progress } = useTranslationImport();
  return (
    <ScreenScrollView>
      {progress ? (
        <ImportProgressCard progress={progress} />
      ) : (
        <EmptyState
          title="Choose a Bible to begin reading."
          message="The translations come with the app, so no connection is needed."
          action={{ label: 'Download a translation', onPress: () => router.push('/settings/translation') }}
        />
      )}
    </ScreenScrollView>
  );
}
