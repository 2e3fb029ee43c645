import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useState } from 'react';

import { Column } from './stack';

export const SheetPresenceContext = createContext<(hasOpenSheet: boolean) => void>(() => {});

/** Hosts the sheets. While one is open, `children` are hidden from screen readers, which then move into it. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [hasOpenSheet, setHasOpenSheet] = useState(false);
  return (
    <BottomSheetModalProvider>
      <Column fill collapsable={false} aria-hidden={hasOpenSheet}>
        <SheetPresenceContext value={setHasOpenSheet}>{children}</SheetPresenceContext>
      </Column>
    </BottomSheetModalProvider>
  );
}
