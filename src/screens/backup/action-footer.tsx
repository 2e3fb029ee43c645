import type { ReactNode } from 'react';

import { ProgressCard } from '../../ui/progress-card';
import { Column } from '../../ui/stack';

interface ActionFooterProps {
  progressTitle: string;
  /** Null when no action is running. */
  percent: number | null;
  children?: ReactNode;
}

/** A screen's main buttons, replaced by a progress bar while their action runs. */
export function ActionFooter({ progressTitle, percent, children }: ActionFooterProps): ReactNode {
  return (
    <Column gap="sm">
      {percent === null ? children : <ProgressCard title={progressTitle} percent={percent} />}
    </Column>
  );
}
