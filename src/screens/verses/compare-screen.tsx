import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DetailScreen } from '../../components/detail-screen';
import { SourceLabel, VerseExcerpt } from '../../components/verse-excerpt';
import { VerseRoute } from '../../components/verse-route';
import { readBundledVerse } from '../../core/bible/verse-comparison';
import { formatVerseLabel } from '../../core/bible/verse-ref';
import type { Verse } from '../../core/bible/verse-repository';
import { useActiveTranslation } from '../../hooks/use-active-translation';
import { useServices } from '../../hooks/use-services';
import type { TranslationInfo } from '../../services/bible-source';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function CompareScreen(): ReactNode {
  const { bibleSource } = useServices();
  const activeTranslation = useActiveTranslation();

  if (activeTranslation === undefined) return null;
  return (
    <VerseRoute>
      {(verse) => (
        <DetailScreen title={formatVerseLabel(verse.displayId)} subtitle="Compare translations">
          {bibleSource.listTranslations().map((translation) => (
            <TranslationCard
              key={translation.id}
              translation={translation}
              activeVerse={verse}
              isActive={translation.id === activeTranslation?.id}
            />
          ))}
        </DetailScreen>
      )}
    </VerseRoute>
  );
}

interface TranslationCardProps {
  translation: TranslationInfo;
  /** The verse in the active translation. */
  activeVerse: Verse;
  isActive: boolean;
}

function TranslationCard({ translation, activeVerse, isActive }: TranslationCardProps): ReactNode {
  const services = useServices();
  const { data: bundledVerse } = useQuery({
    queryKey: ['bundledVerse', translation.id, activeVerse.verseId],
    queryFn: () => readBundledVerse(services, translation.id, activeVerse.verseId),
    // No commit changes a bundled asset.
    staleTime: 'static',
    enabled: !isActive,
  });
  const verse = isActive ? activeVerse : bundledVerse;

  return (
    <Card style={styles.card}>
      <SourceLabel>{translation.name}</SourceLabel>
      {verse && <VerseExcerpt verse={verse} variant="prose" selectable />}
      {verse && verse.displayId !== activeVerse.displayId && (
        <Text variant="caption" color="textSecondary">
          Numbered {formatVerseLabel(verse.displayId)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, minHeight: 86 },
});
