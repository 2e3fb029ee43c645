import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '../../components/navigation';
import type { DevotionalFlow } from '../../core/devotional-flow/devotional-flow';
import { Button, type ButtonProps } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { screenStyles } from '../../ui/screen';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { TopBar } from '../../ui/top-bar';

export interface StepProps {
  flow: DevotionalFlow;
  stepIndex: number;
  /** False just after the step opens. Its buttons replace the previous step's, and must not get a double tap. */
  acceptsInput: boolean;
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

  return (
    <>
      <TopBar
        actions={
          <View style={styles.status}>
            {status === undefined ? (
              <StepButton step={step} size="small" variant="plain" label="Skip" onPress={step.onAdvance} />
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
          <StepButton step={step} label="Continue" onPress={onContinue} />
        </View>
      )}
    </>
  );
}

/** It is disabled too briefly to be dimmed. */
export function StepButton({ step, style, ...props }: ButtonProps & { step: StepProps }): ReactNode {
  return <Button disabled={!step.acceptsInput} style={[{ opacity: 1 }, style]} {...props} />;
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
