import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Translation } from '../../core/bible/translation-repository';
import { Button } from '../../ui/button';

export function TranslationButton({
  translation: { abbreviation },
}: {
  translation: Translation;
}): ReactNode {
  return (
    <Button
      size="small"
      variant="muted"
      label={abbreviation}
      aria-label={`Translation: ${abbreviation}`}
      onPress={() => router.push('/settings/translation')}
    />
  );
}
