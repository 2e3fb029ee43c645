import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SortableList } from '../../components/sortable-list';
import type { ChecklistValues } from '../../core/checklists/checklist-values';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/stack';
import { TextInput } from '../../ui/text-input';
import { spacing } from '../../ui/tokens';

type Items = ChecklistValues['items'];

export function ChecklistItemsField({
  items,
  onChange,
}: {
  items: Items;
  onChange: (items: Items) => void;
}): ReactNode {
  const { createId } = useServices();
  const [newItemId, setNewItemId] = useState<string>();

  function insertItem(index: number): void {
    const id = createId();
    setNewItemId(id);
    onChange([...items.slice(0, index), { id, text: '' }, ...items.slice(index)]);
  }

  return (
    <Field label="Items">
      <SortableList
        items={items}
        getLabel={({ text }) => text || 'empty item'}
        onReorder={onChange}
        renderItem={({ id, text }, index) => (
          <Row>
            <TextInput
              aria-label={`Item ${index + 1}`}
              placeholder="New item"
              value={text}
              autoFocus={id === newItemId}
              enterKeyHint="next"
              submitBehavior="submit"
              onChangeText={(nextText) =>
                onChange(items.map((item) => (item.id === id ? { ...item, text: nextText } : item)))
              }
              onSubmitEditing={() => text.trim() !== '' && insertItem(index + 1)}
              style={styles.input}
            />
            <IconButton
              icon={X}
              variant="plain"
              label={`Remove item ${index + 1}`}
              onPress={() => onChange(items.filter((item) => item.id !== id))}
            />
          </Row>
        )}
      />
      <Button
        size="small"
        variant="tonal"
        icon={Plus}
        label="Add item"
        onPress={() => insertItem(items.length)}
        style={styles.addButton}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: 52, paddingLeft: spacing.lg },
  addButton: { alignSelf: 'flex-start' },
});
