import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './card';
import { ProgressBar } from './progress-bar';
import { Column, Row } from './stack';
import { Text } from './text';

interface ProgressCardProps {
  title: string;
  percent: number;
  /** Defaults to the percentage. */
  detail?: string;
  onPress?: () => void;
  /** Shown under the bar. */
  children?: ReactNode;
}

export function ProgressCard({
  title,
  percent,
  detail = `${percent}%`,
  onPress,
  children,
}: ProgressCardProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <Column gap="md">
        <Row gap="md" align="baseline">
          <Text weight="medium" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" align="right" style={styles.detail}>
            {detail}
          </Text>
        </Row>
        <ProgressBar percent={percent} label="Progress" />
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minWidth: 0 },
  detail: { maxWidth: '45%' },
});
