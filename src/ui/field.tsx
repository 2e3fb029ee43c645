import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './stack';
import { Text } from './text';
import { spacing } from './tokens';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children?: ReactNode;
}

/** A control or a group of rows under an overline label, with its hint and error below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  useAnnouncement(error);

  return (
    <Column gap="sm">
      <Text variant="overline" color="textSecondary" style={styles.inset}>
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" weight="medium" color="danger" style={styles.inset}>
          {error}
        </Text>
      )}
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.inset}>
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
});
