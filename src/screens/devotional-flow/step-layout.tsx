import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '../../components/navigation';
import type { DevotionalFlow } from '../../core/devotional-flow/devotional-flow';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { screenStyles } from '../../ui/screen';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { TopBar } from '../../ui/top-bar';

const DOUBLE_TAP_MS = 400;

export interface StepProps {
  flow: DevotionalFlow;
  stepIndex: number;
  /** Opens the next step, or finishes the flow after the last. */
  onAdvance: () => void;
}

interface StepLayoutProps {
  step: StepProps;
  /** Replaces the Skip button. */
  status?: ReactNode;
  /** Adds the Continue button. */
  onContinue?: () => void;
  children: ReactNode;
}

function formatPosition({ flow, stepIndex }: StepProps): string {
  return `Step ${stepIndex + 1} of ${flow.steps.length}`;
}

export function StepLayout({ step, status, onContinue, children }: StepLayoutProps): ReactNode {
  const colors = useColors();
// Each step has its buttons in the same position, so a double tap would also act on the next step.
const [isReady, setIsReady] = useState(step.stepIndex === 0);
useEffect(() => {
  const timeout = setTimeout(() => setIsReady(true), DOUBLE_TAP_MS);
  return () => clearTimeout(timeout);
}, []);
  return (
    <>
      <TopBar
        actions={
          <View style={styles.status}>
            {status === undefined ? (
              <Button size="small" variant="plain" label="Skip" disabled={!isReady} onPress={step.onAdvance} />
            ) : (
              status
            )}
          </View>
        }
      >
        <IconButton icon={X} label="Close" onPress={goBack} />
        <Row fill accessible role="img" aria-label={formatPosition(step)} style={styles.progress}>
          {step.flow.steps.map((name, index) => (
            <View
              key={name}
              style={[
                styles.segment,
                { backgroundColor: index <= step.stepIndex ? colors.primary : colors.surfaceMuted },
              ]}
            />
          ))}
        </Row>
      </TopBar>
      <Column fill>{children}</Column>
      {onContinue && (
        <View style={screenStyles.footer}>
          <Button label="Continue" disabled={!isReady} onPress={onContinue} />
        </View>
      )}
    </>
  );
}

export function StepTitle({ step, title }: { step: StepProps; title: string }): ReactNode {
  return (
    <Column gap="xs" style={styles.title}>
      <Text variant="overline" color="textSecondary">
        Quiet time · {formatPosition(step)}
      </Text>
      <Text variant="display" role="heading">
        {title}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { minWidth: 76, alignItems: 'flex-end' },
  progress: { gap: 6 },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
