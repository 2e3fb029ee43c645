import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { screenStyles } from './screen';
import { ScrollRefContext } from './scroll-ref';
import { spacing } from './tokens';

/** The scrolling body of a screen with text inputs or a sortable list. It keeps the caret above the keyboard. */
export function KeyboardScrollView({
  contentContainerStyle,
  ...props
}: KeyboardAwareScrollViewProps): ReactNode {
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  return (
    <ScrollRefContext value={scrollRef}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={48}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[screenStyles.content, styles.content, contentContainerStyle]}
        {...props}
      />
    </ScrollRefContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl },
});
