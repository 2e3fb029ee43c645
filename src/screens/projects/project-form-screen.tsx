import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormScreen } from '../../components/form-screen';
import { FormRoute } from '../../components/item-route';
import { findProject, type Project, saveProject } from '../../core/projects/project-repository';
import { PROJECT_COLOURS, projectValuesSchema } from '../../core/projects/project-values';
import { useProjects } from '../../hooks/use-projects';
import { Card } from '../../ui/card';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form-text-field';
import { Icon } from '../../ui/icon';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export function ProjectFormScreen(): ReactNode {
  const projects = useProjects();
  const unusedColour =
    PROJECT_COLOURS.find(({ value }) => !projects?.some(({ colour }) => colour === value)) ??
    PROJECT_COLOURS[0];
  return (
    <FormRoute noun="project" find={findProject}>
      {(project) => projects && <ProjectForm project={project} defaultColour={unusedColour.value} />}
    </FormRoute>
  );
}

function ProjectForm({ project, defaultColour }: { project?: Project; defaultColour: string }): ReactNode {
  const form = useForm({
    resolver: zodResolver(projectValuesSchema),
    defaultValues: project ?? { name: '', colour: defaultColour },
  });
  return (
    <FormScreen
      title={project ? 'Edit project' : 'New project'}
      form={form}
      save={(connection, values, context) => saveProject(connection, { ...values, id: project?.id }, context)}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="e.g. Family"
        autoFocus={!project}
      />
      <Controller
        control={form.control}
        name="colour"
        render={({ field }) => <ColourField colour={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}

function ColourField({
  colour,
  onChange,
}: {
  colour: string;
  onChange: (colour: string) => void;
}): ReactNode {
  return (
    <Field label="Colour">
      <Card role="radiogroup" aria-label="Colour" style={styles.palette}>
        {PROJECT_COLOURS.map(({ name, value }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={name}
            aria-checked={value === colour}
            onPress={() => onChange(value)}
            style={styles.option}
          >
            <View style={[styles.swatch, { backgroundColor: value }]}>
              {value === colour && <Icon icon={Check} color="onIllustration" strokeWidth={3} />}
            </View>
          </Touchable>
        ))}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  option: { width: '25%', alignItems: 'center', paddingVertical: spacing.sm },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
