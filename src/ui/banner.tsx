import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './card';
import { Icon } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { sizes, spacing } from './tokens';
import { Touchable } from './touchable';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: 'accent' | 'danger' | 'primary';
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, tone = 'accent', action }: BannerProps): ReactNode {
  return (
    <Card tone={`${tone}Container`} style={action && styles.cardWithAction}>
      <Row gap="md" align="flex-start">
        <Icon icon={icon} color={tone} />
        <Column fill>
          <Text variant="label" weight="regular">
            {message}
          </Text>
          {action && (
            <Touchable onPress={action.onPress} style={styles.action}>
              <Text variant="label" weight="semibold" color={tone}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cardWithAction: { paddingBottom: spacing.xs },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
