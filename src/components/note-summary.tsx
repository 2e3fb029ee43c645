import type { ReactNode } from 'react';

import type { NotedVerse } from '../core/verses/note-repository';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';
import { VerseExcerpt, VerseLabel } from './verse-excerpt';

export function NoteSummary({ note }: { note: NotedVerse }): ReactNode {
  return (
    <Column gap="xs">
      <VerseLabel verse={note} />
      <Text variant="excerpt" numberOfLines={4}>{note.body}</Text>
      <VerseExcerpt verse={note} variant="caption" color="textSecondary" numberOfLines={1} />
    </Column>
  );
}
