import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from './stack';
import { Text } from './text';
import { sizes, spacing } from './tokens';
import { Touchable } from './touchable';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the end of the header, such as a count. */
  detail?: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text variant="heading" role="heading" style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {detail}
        </Text>
      )}
      {action && (
        <Touchable aria-label={action.accessibilityLabel} onPress={action.onPress} style={styles.action}>
          <Text variant="caption" weight="medium" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** Content under a serif heading. */
export function Section({ children, ...props }: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader {...props} />
      <Column gap="md">{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  text: { flexShrink: 1, paddingVertical: 6 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
