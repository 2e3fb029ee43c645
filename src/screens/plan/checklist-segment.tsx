import type { ReactNode } from 'react';

import { SegmentEmptyState } from './segment-empty-state';
import { TemplatePicker } from './template-picker';
import { ChecklistCard } from '../../components/checklist-card';
import { createChecklistFromTemplate, listChecklists } from '../../core/checklists/checklist-repository';
import { CHECKLIST_TEMPLATES } from '../../core/checklists/checklist-values';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { SectionedList } from '../../ui/sectioned-list';

export function ChecklistSegment(): ReactNode {
  const checklists = useDatabaseQuery(['checklists'], listChecklists);

  if (!checklists) return null;
  const templatePicker = (
    <TemplatePicker
      templates={CHECKLIST_TEMPLATES}
      items={checklists}
      listItems={listChecklists}
      createItem={createChecklistFromTemplate}
    />
  );
  return (
    <SectionedList
      emptyState={
        <SegmentEmptyState noun="checklist" period="evening" title="Make a list that starts fresh by itself.">
          {templatePicker}
        </SegmentEmptyState>
      }
      ListFooterComponent={templatePicker}
      sections={[
        {
          key: 'checklists',
          hasSeparateCards: true,
          rows: checklists.map((checklist) => <ChecklistCard key={checklist.id} checklist={checklist} />),
        },
      ]}
    />
  );
}
