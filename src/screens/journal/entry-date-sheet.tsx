import { router } from 'expo-router';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactNode, useState } from 'react';

import { MonthCalendar } from '../../components/month-calendar';
import { listEntryDates } from '../../core/journal/journal-previews';
import { getEntryPath } from '../../core/links/routes';
import { useToday } from '../../hooks/use-current-time';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { getStartOfMonth, type LocalDate } from '../../lib/local-date';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Row } from '../../ui/stack';
import { useColors } from '../../ui/theme';

export function EntryDateSheet({ onClose }: { onClose: () => void }): ReactNode {
  const colors = useColors();
  const [month, setMonth] = useState(getStartOfMonth(useToday()));
  const entryDates = useDatabaseQuery(['entryDates', month], (connection) =>
    listEntryDates(connection, month),
  );

  function openEntry(date: LocalDate): void {
    onClose();
    router.push(getEntryPath(date));
  }

  return (
    <Sheet title="Go to a date" onClose={onClose}>
      <MonthCalendar
        month={month}
        onChangeMonth={setMonth}
        onSelectDate={openEntry}
        getMarker={(date) =>
          entryDates?.includes(date)
            ? { dotColors: [colors.primary], description: 'has an entry' }
            : undefined
        }
        hasFixedHeight
      />
      <Row wrap justify="space-between">
        <Button
          size="small"
          variant="muted"
          icon={ChevronsLeft}
          label="Year before"
          onPress={() => setMonth(getStartOfMonth(month, -12))}
        />
        <Button
          size="small"
          variant="muted"
          trailingIcon={ChevronsRight}
          label="Year after"
          onPress={() => setMonth(getStartOfMonth(month, 12))}
        />
      </Row>
    </Sheet>
  );
}
