import type { ReactNode } from 'react';

import { CheckMark } from './check-mark';
import { ListRow, type ListRowProps } from './list-row';

/** One option of a `CardList` that has the role `radiogroup`. */
export function RadioRow({ isSelected, ...props }: ListRowProps & { isSelected: boolean }): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={<CheckMark isChecked={isSelected} />}
      {...props}
    />
  );
}
