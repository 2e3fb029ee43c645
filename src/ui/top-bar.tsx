import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './stack';
import { Text } from './text';
import { sizes, spacing } from './tokens';

/** An icon button's circle is 2 points inside its touch target. */
const BAR_MARGIN = sizes.screenMargin - 2;

interface TopBarProps {
  /** The start of the bar, which takes the free width. */
  children?: ReactNode;
  actions?: ReactNode;
}

export function TopBar({ children, actions }: TopBarProps): ReactNode {
  return (
    <Row gap="xs" style={styles.bar}>
      <Row fill gap="sm">
        {children}
      </Row>
      {actions}
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  overline?: string;
  actions?: ReactNode;
}

/** The top bar of a tab's first screen. */
export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactNode {
  return (
    <TopBar actions={actions}>
      <Column fill style={styles.titles}>
        {overline !== undefined && (
          <Text variant="overline" color="textSecondary" isCompact>
            {overline}
          </Text>
        )}
        <Text variant="display" role="heading">
          {title}
        </Text>
      </Column>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 68, paddingHorizontal: BAR_MARGIN, paddingVertical: spacing.md },
  titles: { paddingLeft: sizes.screenMargin - BAR_MARGIN, gap: 2 },
});
