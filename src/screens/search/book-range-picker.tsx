import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { BOOKS, MATTHEW } from '../../core/bible/books';
import type { BookRange } from '../../core/search/search-repository';
import { groupBy } from '../../lib/group-by';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip-group';
import { Field } from '../../ui/field';
import { Sheet } from '../../ui/sheet';

interface NamedBookRange extends BookRange {
  label: string;
}

export const WHOLE_BIBLE: NamedBookRange = { label: 'Whole Bible', firstBook: 1, lastBook: BOOKS.length };

const TESTAMENT_RANGES: NamedBookRange[] = [
  WHOLE_BIBLE,
  { label: 'Old Testament', firstBook: 1, lastBook: MATTHEW - 1 },
  { label: 'New Testament', firstBook: MATTHEW, lastBook: BOOKS.length },
];

const BOOK_RANGES = BOOKS.map(({ name, number, division }) => ({
  label: name,
  firstBook: number,
  lastBook: number,
  division,
}));
const RANGE_GROUPS: [label: string, ranges: NamedBookRange[]][] = [
  ['Testament', TESTAMENT_RANGES],
  ...groupBy(BOOK_RANGES, ({ division }) => division),
];

export function BookRangePicker({
  range,
  onChange,
}: {
  range: NamedBookRange;
  onChange: (range: NamedBookRange) => void;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  const renderChips = (label: string, ranges: NamedBookRange[]): ReactNode => (
    <Field key={label} label={label}>
      <ChipGroup
        label={label}
        options={ranges.map((option, index) => ({ value: index, label: option.label }))}
        value={ranges.indexOf(range)}
        onChange={(index) => {
          setIsOpen(false);
          onChange(ranges[index] ?? range);
        }}
      />
    </Field>
  );

  return (
    <>
      <Button
        size="small"
        variant="text"
        label={range.label}
        aria-label={`Limit to: ${range.label}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
        style={{ alignSelf: 'flex-start', paddingLeft: 4 }}
      />
      {isOpen && (
        <Sheet title="Limit to" onClose={() => setIsOpen(false)}>
          {RANGE_GROUPS.map(([label, ranges]) => renderChips(label, ranges))}
        </Sheet>
      )}
    </>
  );
}
