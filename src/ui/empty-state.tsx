import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './button';
import { LandscapeBackground } from './landscape-background';
import { Column } from './stack';
import { Text } from './text';
import { radii, spacing } from './tokens';
import type { DayPeriod } from '../lib/day-period';

const ARCH_WIDTH = 148;

export interface EmptyStateProps {
  title: string;
  message?: string;
  period?: DayPeriod;
  action?: ButtonProps;
  /** Shown under the action, such as templates. */
  children?: ReactNode;
}

/** Centres itself in the free space of a scroll view. */
export function EmptyState({
  title,
  message,
  period = 'morning',
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Column gap="xl" align="center" justify="center" style={styles.container}>
      <View style={styles.arch}>
        <LandscapeBackground period={period} hillHeight={74} />
      </View>
      <Column gap="sm" style={styles.texts}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingTop: spacing.lg, paddingBottom: spacing.xxxl },
  arch: {
    width: ARCH_WIDTH,
    height: 176,
    borderRadius: radii.card,
    borderTopLeftRadius: ARCH_WIDTH / 2,
    borderTopRightRadius: ARCH_WIDTH / 2,
    overflow: 'hidden',
  },
  texts: { width: '100%', maxWidth: 290 },
});
