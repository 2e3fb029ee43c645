import { memo, type ReactNode } from 'react';

import { listCitedPassages } from '../../core/journal/journal-citations';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import type { LocalDate } from '../../lib/local-date';
import { Column } from '../../ui/stack';
import { PassageCard } from '../passage-card';

/** Reads the citations of the saved text, so typing does not parse or render them. */
export const CitedPassages = memo(function CitedPassages({ date }: { date: LocalDate }): ReactNode {
  const passages = useDatabaseQuery(['citedPassages', date], (connection) =>
    listCitedPassages(connection, date),
  );
  return (
    <Column gap="md">
      {passages?.map((passage) => (
        <PassageCard key={passage.label} passage={passage} />
      ))}
    </Column>
  );
});
