import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Checkbox } from './checkbox';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { spacing } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

interface CheckRowProps {
  title: string;
  isChecked: boolean;
  caption?: ReactNode;
  trailing?: ReactNode;
  onChange: (isChecked: boolean) => void;
  onOpen: () => void;
}

/** A row whose checkbox toggles in place and whose title opens the item. */
export function CheckRow({
  title,
  isChecked,
  caption,
  trailing,
  onChange,
  onOpen,
}: CheckRowProps): ReactNode {
  return (
    <Row>
      <Checkbox label={title} isChecked={isChecked} onChange={onChange} />
      <Touchable onPress={onOpen} style={styles.body}>
        <Column fill>
          <Text weight={caption ? 'medium' : 'regular'}>{title}</Text>
          {caption}
        </Column>
        {trailing}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingVertical: 10,
    paddingRight: spacing.lg,
  },
});
