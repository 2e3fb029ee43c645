import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function WelcomeCard(): ReactNode {
  return (
    <Card tone="primaryContainer" style={styles.card}>
      <Text variant="heading" role="heading">
        Welcome
      </Text>
      <Text variant="label" weight="regular">
        Begin with one small thing. Your habits, deadlines and pinned verses will gather here.
      </Text>
      <Row wrap style={styles.actions}>
        <Button size="small" label="Choose a habit" onPress={() => router.navigate('/plan?segment=habits')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  actions: { columnGap: spacing.lg, paddingTop: spacing.xs },
});
