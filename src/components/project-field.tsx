import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { Project } from '../core/projects/project-repository';
import { useProjects } from '../hooks/use-projects';
import { ChipGroup, type ChipOption } from '../ui/chip-group';
import { Field } from '../ui/field';

export function toProjectOption({ id, name, colour }: Project): ChipOption<string | null> {
  return { value: id, label: name, dotColor: colour };
}

/** Edits the `projectId` of the enclosing form. It is hidden while there are no projects. */
export function ProjectField(): ReactNode {
  const { field, formState } = useController<{ projectId: string | null }>({ name: 'projectId' });
  const projects = useProjects()?.filter(
    ({ id, isArchived }) => !isArchived || id === formState.defaultValues?.projectId,
  );

  if (!projects?.length) return null;
  return (
    <Field label="Project">
      <ChipGroup
        label="Project"
        options={[{ value: null, label: 'None' }, ...projects.map(toProjectOption)]}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
