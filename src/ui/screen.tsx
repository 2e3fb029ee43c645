import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from './theme';
import { sizes, spacing } from './tokens';

interface ScreenProps {
  /** The edge that something else already keeps clear: the tab bar, or the top of an iOS modal. */
  omittedInset?: 'top' | 'bottom';
  children: ReactNode;
}

/** The background, the safe area and the centred column of every screen. */
export function Screen({ omittedInset, children }: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: omittedInset === 'top' ? 0 : insets.top,
        paddingBottom: omittedInset === 'bottom' ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** The scrolling body of a screen, with the margins and a gap between its children. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[screenStyles.content, styles.scrollContent, contentContainerStyle]}
      {...props}
    />
  );
}

export const screenStyles = StyleSheet.create({
  /** The `contentContainerStyle` of a screen's list. */
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xxxl },
  /** Fixed content between the header and the body, such as a segmented control. */
  toolbar: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md, gap: spacing.md },
  listHeader: { paddingBottom: spacing.md },
  /** The fixed main action under the body. */
  footer: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
});

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: spacing.lg },
});
