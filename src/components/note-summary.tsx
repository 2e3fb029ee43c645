import type { ReactNode } from 'react';

import { VerseExcerpt, VerseLabel } from './verse-excerpt';
import type { NotedVerse } from '../core/verses/note-repository';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';

export function NoteSummary({ note }: { note: NotedVerse }): ReactNode {
  return (
    <Column gap="xs">
      <VerseLabel verse={note} />
      <Text variant="excerpt" numberOfLines={4}>
        {note.body}
      </Text>
      <VerseExcerpt verse={note} variant="caption" color="textSecondary" numberOfLines={1} />
    </Column>
  );
}
