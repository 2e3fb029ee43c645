import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './touchable';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar and a screen's fixed main action. */
const BOTTOM_OFFSET = 124;

interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'success',
    text1: message,
    props: { action },
    visibilityTime: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, props: {}, visibilityTime: LONG_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

const toastConfig: ToastConfig = {
  success: (params) => <ToastView {...params} />,
  error: (params) => <ToastView {...params} />,
};

/** The root mounts one. A native modal covers it, so each modal screen mounts its own. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
    />
  );
}

function ToastView({
  type,
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const colors = useColors();
  // The library keeps a hidden toast mounted off screen, where a screen reader would still reach it.
  if (!isVisible) return null;

  const isError = type === 'error';
  const { action } = props;
  return (
    <Row gap="md" style={[styles.toast, { backgroundColor: isError ? colors.danger : colors.text }]}>
      <Icon icon={isError ? CircleAlert : CircleCheck} color="background" />
      <Text role="alert" variant="label" color="background" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="label" weight="semibold" color="background" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: { width: '90%', maxWidth: 480, paddingHorizontal: spacing.lg, borderRadius: radii.input },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
