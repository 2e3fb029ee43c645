import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useServices } from '../hooks/use-services';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { ScrollRefContext } from '../ui/scroll-ref';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

const DRAG_DELAY_MS = 200;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
] as const;

interface SortableListProps<Item> {
  items: Item[];
  /** Names an item for its handle's accessibility label. */
  getLabel: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  onReorder: (items: Item[]) => void;
}

/** Cards that reorder by dragging the handle, by tapping it, or by its accessibility actions. */
export function SortableList<Item extends { id: string }>({
  items,
  getLabel,
  renderItem,
  onReorder,
}: SortableListProps<Item>): ReactNode {
  const { dialogs, playHaptic } = useServices();
  const scrollRef = use(ScrollRefContext);

  function moveItem(item: Item, index: number, actionName: string | null): void {
    if (actionName !== 'moveUp' && actionName !== 'moveDown') return;
    const reorderedItems = items.filter(({ id }) => id !== item.id);
    reorderedItems.splice(actionName === 'moveUp' ? Math.max(0, index - 1) : index + 1, 0, item);
    onReorder(reorderedItems);
  }

  async function askForDirection(item: Item, index: number): Promise<void> {
    const [up, down] = MOVE_ACTIONS;
    const actionName = await dialogs.showDialog({
      title: getLabel(item),
      actions: [
        { value: up.name, label: up.label },
        { value: down.name, label: down.label },
      ],
      cancelLabel: 'Cancel',
    });
    moveItem(item, index, actionName);
  }

  return (
    <Sortable.Grid
      data={items}
      columns={1}
      rowGap={spacing.sm}
      customHandle
      dragActivationDelay={DRAG_DELAY_MS}
      overDrag="vertical"
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      scrollableRef={scrollRef}
      onDragStart={playHaptic}
      onDragEnd={({ data }) => onReorder(data)}
      renderItem={({ item, index }) => (
        <Card style={styles.card}>
          <View style={styles.content}>{renderItem(item, index)}</View>
          <Sortable.Handle>
            <Touchable
              aria-label={`Reorder ${getLabel(item)}`}
              accessibilityActions={MOVE_ACTIONS}
              onAccessibilityAction={(event) => moveItem(item, index, event.nativeEvent.actionName)}
              onPress={() => askForDirection(item, index)}
              // A long press replaces the press, so that the end of a drag does not open the dialog.
              delayLongPress={DRAG_DELAY_MS}
              onLongPress={() => {}}
              style={styles.handle}
            >
              <Icon icon={GripVertical} color="outline" />
            </Touchable>
          </Sortable.Handle>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, borderRadius: radii.input },
  content: { flex: 1 },
  handle: { width: sizes.touchTarget, height: 52, alignItems: 'center', justifyContent: 'center' },
});
