import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CheckTarget } from './checkbox';
import { type ChecklistItem, setChecklistItemDone } from '../core/checklists/checklist-repository';
import { useDatabaseMutation } from '../hooks/use-database-mutation';
import { CheckMark } from '../ui/check-mark';
import { Text } from '../ui/text';
import { spacing } from '../ui/tokens';

export const ChecklistItemRow = memo(function ChecklistItemRow({ item }: { item: ChecklistItem }): ReactNode {
  const { mutate: saveDone } = useDatabaseMutation(setChecklistItemDone);
  return (
    <CheckTarget
      label={item.text}
      isChecked={item.isDone}
      onChange={(isDone) => saveDone({ id: item.id, isDone })}
      style={styles.row}
    >
      <CheckMark isChecked={item.isDone} shape="square" />
      <Text color={item.isDone ? 'textSecondary' : 'text'} style={styles.text}>
        {item.text}
      </Text>
    </CheckTarget>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, minWidth: 0 },
});
