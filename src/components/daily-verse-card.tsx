import { router } from 'expo-router';
import Pin from 'lucide-react-native/icons/pin';
import Share from 'lucide-react-native/icons/share';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCitation, formatVerseLabel } from '../core/bible/verse-ref';
import type { Verse } from '../core/bible/verse-repository';
import { getVersePath } from '../core/links/routes';
import { useActiveTranslation } from '../hooks/use-active-translation';
import { useCurrentTime } from '../hooks/use-current-time';
import { useVersePin } from '../hooks/use-verse-pin';
import { useVerseSharing } from '../hooks/use-verse-sharing';
import { getDayPeriod } from '../lib/day-period';
import { IconButton } from '../ui/icon-button';
import { LandscapeBackground } from '../ui/landscape-background';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

/** The text ends this many hill heights above the bottom, where the sky is still dark. */
const GLOW_HEIGHT_RATIO = 1.5;

interface DailyVerseCardProps {
  verse: Verse;
  /** Grows into the free height of its parent, with larger text. */
  isExpanded?: boolean;
}

export const DailyVerseCard = memo(function DailyVerseCard({
  verse,
  isExpanded,
}: DailyVerseCardProps): ReactNode {
  const { time } = useCurrentTime();
  const translation = useActiveTranslation();
  const { isPinned, togglePin } = useVersePin(verse.verseId);
  const { hasText, shareVerses } = useVerseSharing([verse]);
  const hillHeight = isExpanded ? 120 : 74;
  const label = formatVerseLabel(verse.displayId);
  const citation = formatCitation(verse.displayId, translation?.abbreviation);
  const openVerse = (): void => router.push(hasText ? getVersePath(verse.verseId) : '/settings/translation');

  return (
    <View style={[styles.card, isExpanded && styles.expandedCard]}>
      <LandscapeBackground period={getDayPeriod(time)} hillHeight={hillHeight} />
      <Touchable
        style={[styles.body, { paddingBottom: hillHeight * GLOW_HEIGHT_RATIO - sizes.touchTarget }]}
        onPress={openVerse}
      >
        <Text variant="overline" color="onIllustration">
          Verse of the day
        </Text>
        <Text
          variant={hasText ? 'scripture' : 'display'}
          color="onIllustration"
          style={hasText && (isExpanded ? styles.expandedText : styles.verseText)}
        >
          {verse.text ?? label}
        </Text>
      </Touchable>
      <Row style={styles.footer}>
        <Touchable style={styles.citation} onPress={openVerse}>
          <Text variant="label" weight="semibold" color="onIllustration" isCompact>
            {hasText ? citation : 'Add a Bible to read it'}
          </Text>
        </Touchable>
        {hasText && (
          <>
            <IconButton
              icon={Pin}
              label={isPinned ? 'Unpin today’s verse' : 'Pin today’s verse'}
              variant="onIllustration"
              isFilled={isPinned}
              onPress={togglePin}
            />
            <IconButton
              icon={Share}
              label="Share today’s verse"
              variant="onIllustration"
              onPress={shareVerses}
            />
          </>
        )}
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radii.verseCard, overflow: 'hidden' },
  expandedCard: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: 22,
    paddingTop: spacing.xl,
  },
  expandedText: { fontSize: 25, lineHeight: 37 },
  verseText: { fontSize: 21, lineHeight: 31 },
  footer: { paddingLeft: 22, paddingRight: spacing.sm },
  citation: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
