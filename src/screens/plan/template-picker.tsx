import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { WriteContext } from '../../core/time/write-context';
import type { Connection } from '../../db/database';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface Titled {
  title: string;
}

interface TemplatePickerProps<Template> {
  templates: Template[];
  items: Titled[];
  listItems: (connection: Connection) => Promise<Titled[]>;
  createItem: (connection: Connection, template: Template, context: WriteContext) => Promise<unknown>;
}

function includesTitle(items: Titled[], { title }: Titled): boolean {
  return items.some((item) => item.title === title);
}

/** Offers the unused templates until the user has an item of their own. */
export function TemplatePicker<Template extends Titled>({
  templates,
  items,
  listItems,
  createItem,
}: TemplatePickerProps<Template>): ReactNode {
  const { mutate: createOnce } = useDatabaseMutation(async (connection, template: Template, context) => {
    if (!includesTitle(await listItems(connection), template))
      await createItem(connection, template, context);
  });
  const unusedTemplates = templates.filter((template) => !includesTitle(items, template));

  if (unusedTemplates.length === 0 || items.some((item) => !includesTitle(templates, item))) return null;
  return (
    <Column gap="xs" style={styles.picker}>
      <Text variant="overline" color="textSecondary" align="center">
        Add with one tap
      </Text>
      <Row wrap justify="center" style={styles.templates}>
        {unusedTemplates.map((template) => (
          <Button
            key={template.title}
            size="small"
            variant="muted"
            icon={Plus}
            label={template.title}
            onPress={() => createOnce(template)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'stretch', paddingTop: spacing.sm },
  templates: { columnGap: spacing.sm },
});
