import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SourceLabel, VerseExcerpt } from './verse-excerpt';
import type { PassagePreview } from '../core/references/passage';
import { useActiveTranslation } from '../hooks/use-active-translation';
import { Card } from '../ui/card';
import { Column } from '../ui/stack';

export function PassageCard({ passage }: { passage: PassagePreview }): ReactNode {
  const translation = useActiveTranslation();
  return (
    <Card onPress={() => router.push(passage.path)}>
      <Column gap="xs">
        <SourceLabel>{passage.label}</SourceLabel>
        {(passage.text !== null || translation) && (
          <VerseExcerpt verse={passage} color="textSecondary" numberOfLines={5} />
        )}
      </Column>
    </Card>
  );
}
