import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';

import { goBack } from './navigation';
import { IconButton } from '../ui/icon-button';
import { TopBar } from '../ui/top-bar';

/** The top bar of a pushed screen. */
export function BackBar({ actions }: { actions?: ReactNode }): ReactNode {
  return (
    <TopBar actions={actions}>
      <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
    </TopBar>
  );
}
