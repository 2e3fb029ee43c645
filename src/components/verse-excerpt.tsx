import type { ReactNode } from 'react';

import { formatVerseLabel } from '../core/bible/verse-ref';
import { ABSENT_VERSE_TEXT, type Verse } from '../core/bible/verse-repository';
import { Text, type TextProps } from '../ui/text';

/** The green line that names a verse, a passage or a date. */
export function SourceLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" weight="semibold" color="primary">
      {children}
    </Text>
  );
}

export function VerseLabel({ verse }: { verse: Verse }): ReactNode {
  return <SourceLabel>{formatVerseLabel(verse.displayId)}</SourceLabel>;
}

/** The text of a verse, or the notice that the translation omits it. */
export function VerseExcerpt({ verse, ...props }: TextProps & { verse: Pick<Verse, 'text'> }): ReactNode {
  if (verse.text === null) {
    return (
      <Text variant="excerpt" color="textSecondary" style={{ fontStyle: 'italic' }}>
        {ABSENT_VERSE_TEXT}
      </Text>
    );
  }
  return (
    <Text variant="excerpt" {...props}>
      {verse.text}
    </Text>
  );
}
