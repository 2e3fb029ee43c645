import type { ReactNode } from 'react';

import { getDailyVerseId } from '../../core/bible/daily-verse';
import { formatVerseLabel } from '../../core/bible/verse-ref';
import { listVerses } from '../../core/bible/verse-repository';
import { listHighlightedVerses } from '../../core/verses/highlight-repository';
import { listPinnedVerses } from '../../core/verses/pin-repository';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import type { LocalDate } from '../../lib/local-date';
import { CardList } from '../../ui/card';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { VerseExcerpt, VerseLabel } from '../verse-excerpt';

const MAX_SUGGESTIONS_PER_SOURCE = 3;

interface VersePickerSheetProps {
  date: LocalDate;
  onPick: (label: string) => void;
  onClose: () => void;
}

/** Offers the verse of the day, the newest highlights and the first pins. */
export function VersePickerSheet({ date, onPick, onClose }: VersePickerSheetProps): ReactNode {
  const verses = useDatabaseQuery(['verseSuggestions', date], async (connection) => {
    const highlights = await listHighlightedVerses(connection, MAX_SUGGESTIONS_PER_SOURCE);
    const pins = (await listPinnedVerses(connection)).slice(0, MAX_SUGGESTIONS_PER_SOURCE);
    return listVerses(connection, [
      ...new Set([getDailyVerseId(date), ...[...highlights, ...pins].map(({ verseId }) => verseId)]),
    ]);
  });

  if (!verses) return null;
  return (
    <Sheet title="Add a verse" onClose={onClose}>
      <Text variant="label" weight="regular" color="textSecondary">
        Choose one, or type any reference in your entry, such as John 3:16.
      </Text>
      <CardList>
        {verses.map((verse) => (
          <Touchable
            key={verse.verseId}
            onPress={() => onPick(formatVerseLabel(verse.displayId))}
            style={{ paddingHorizontal: spacing.lg, paddingVertical: 14 }}
          >
            <VerseLabel verse={verse} />
            {verse.text !== null && <VerseExcerpt verse={verse} numberOfLines={1} />}
          </Touchable>
        ))}
      </CardList>
    </Sheet>
  );
}
