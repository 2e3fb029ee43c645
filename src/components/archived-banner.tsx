import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { Banner } from '../ui/banner';

export function ArchivedBanner({ noun, onRestore }: { noun: string; onRestore: () => void }): ReactNode {
  return (
    <Banner
      icon={Archive}
      message={`This ${noun} is archived.`}
      action={{ label: `Restore ${noun}`, onPress: onRestore }}
    />
  );
}
