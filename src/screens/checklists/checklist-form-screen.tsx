import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { ChecklistItemsField } from './checklist-items-field';
import { FormScreen } from '../../components/form-screen';
import { FormRoute } from '../../components/item-route';
import { ProjectField } from '../../components/project-field';
import { type Checklist, findChecklist, saveChecklist } from '../../core/checklists/checklist-repository';
import { checklistValuesSchema } from '../../core/checklists/checklist-values';
import { useServices } from '../../hooks/use-services';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form-text-field';
import { SegmentedControl } from '../../ui/segmented-control';

const RECURRENCE_OPTIONS = [
  { value: 'none', label: 'Never' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
] as const;

export function ChecklistFormScreen(): ReactNode {
  return (
    <FormRoute noun="checklist" find={findChecklist}>
      {(checklist, projectId) => <ChecklistForm checklist={checklist} projectId={projectId} />}
    </FormRoute>
  );
}

function ChecklistForm({
  checklist,
  projectId,
}: {
  checklist?: Checklist;
  projectId: string | null;
}): ReactNode {
  const [firstItemId] = useState(useServices().createId);
  const form = useForm({
    resolver: zodResolver(checklistValuesSchema),
    defaultValues: checklist ?? {
      title: '',
      recurrence: 'none' as const,
      items: [{ id: firstItemId, text: '' }],
      projectId,
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={checklist ? 'Edit checklist' : 'New checklist'}
      form={form}
      save={(connection, values, context) =>
        saveChecklist(connection, { ...values, id: checklist?.id }, context)
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. Evening routine"
        autoFocus={!checklist}
      />
      <Controller
        control={control}
        name="recurrence"
        render={({ field }) => (
          <Field label="Resets">
            <SegmentedControl
              label="Resets"
              options={RECURRENCE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="items"
        render={({ field }) => <ChecklistItemsField items={field.value} onChange={field.onChange} />}
      />
      <ProjectField />
    </FormScreen>
  );
}
