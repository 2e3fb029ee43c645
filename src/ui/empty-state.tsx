import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ArchIllustration } from './arch-illustration';
import { Button, type ButtonProps } from './button';
import { Column } from './stack';
import { Text } from './text';
import { spacing } from './tokens';
import type { DayPeriod } from '../lib/day-period';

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
      <ArchIllustration period={period} width={148} />
      <Column gap="sm" style={styles.texts}>
        <Text
          variant="title"
          role="heading"
          textBreakStrategy="balanced"
          lineBreakStrategyIOS="push-out"
          maxFontSizeMultiplier={1.6}
          align="center"
        >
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

  texts: { width: '100%', maxWidth: 290 },
});
