import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ItemCaption } from './item-caption';
import { type Checklist, countDoneItems } from '../core/checklists/checklist-repository';
import { getItemPath } from '../core/links/routes';
import { ProgressCard } from '../ui/progress-card';

export function formatChecklistCount(checklist: Checklist): string {
  return checklist.items.length === 0
    ? 'No items'
    : `${countDoneItems(checklist)} of ${checklist.items.length}`;
}

export function ChecklistCaption({
  checklist: { recurrence, projectId },
  variant,
}: {
  checklist: Checklist;
  variant?: 'label';
}): ReactNode {
  return (
    <ItemCaption
      variant={variant}
      parts={[recurrence === 'none' ? 'Doesn’t repeat' : `Resets ${recurrence}`]}
      projectId={projectId}
    />
  );
}

export const ChecklistCard = memo(function ChecklistCard({ checklist }: { checklist: Checklist }): ReactNode {
  const percent = (countDoneItems(checklist) * 100) / Math.max(1, checklist.items.length);
  return (
    <ProgressCard
      title={checklist.title}
      percent={percent}
      detail={formatChecklistCount(checklist)}
      onPress={() => router.push(getItemPath('checklists', checklist.id))}
    >
      <ChecklistCaption checklist={checklist} />
    </ProgressCard>
  );
});
