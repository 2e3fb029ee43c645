import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../hooks/use-services';
import { CheckMark, type CheckMarkProps } from '../ui/check-mark';
import { sizes, spacing } from '../ui/tokens';
import { Touchable, type TouchableProps } from '../ui/touchable';

interface CheckTargetProps extends TouchableProps {
  /** The accessibility label. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The behaviour of a checkbox, for any drawing. */
export function CheckTarget({ label, isChecked, onChange, ...props }: CheckTargetProps): ReactNode {
  const { playHaptic } = useServices();

  function toggleCheck(): void {
    playHaptic();
    onChange(!isChecked);
  }

  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={isChecked} onPress={toggleCheck} {...props} />
  );
}

/** The checkbox at the start of a list row. Its target covers the row's leading padding. */
export function Checkbox({ shape, ...props }: CheckTargetProps & CheckMarkProps): ReactNode {
  return (
    <CheckTarget style={styles.target} {...props}>
      <CheckMark isChecked={props.isChecked} shape={shape} />
    </CheckTarget>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
});
