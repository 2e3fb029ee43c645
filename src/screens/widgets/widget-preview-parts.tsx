import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { WIDGET_HEIGHT, WIDGET_WIDTHS, type WidgetSize } from '../../core/widgets/widget-layout';
import { Column } from '../../ui/stack';
import { Text, type TextProps } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { type ColorName, radii } from '../../ui/tokens';

export interface WidgetPreviewProps<Content> {
  content: Content;
  size: WidgetSize;
}

interface PreviewFrameProps extends Pick<ViewProps, 'style' | 'children'> {
  name: string;
  size: WidgetSize;
  background?: ColorName;
}

/** The outline of a widget, with its name below as on a Home Screen. */
export function PreviewFrame({
  name,
  size,
  background = 'surface',
  style,
  children,
}: PreviewFrameProps): ReactNode {
  const colors = useColors();
  return (
    <Column gap="xs" style={{ width: WIDGET_WIDTHS[size], maxWidth: '100%' }}>
      <View
        role="group"
        aria-label={name}
        style={[styles.frame, { backgroundColor: colors[background] }, style]}
      >
        {children}
      </View>
      <Text variant="caption" color="textSecondary" align="center" isCompact>
        {name}
      </Text>
    </Column>
  );
}

/** Text of a fixed size, as on the widgets. */
export function PreviewText(props: TextProps): ReactNode {
  return <Text maxFontSizeMultiplier={1} numberOfLines={1} {...props} />;
}

const styles = StyleSheet.create({
  frame: { height: WIDGET_HEIGHT, borderRadius: radii.verseCard, overflow: 'hidden' },
});
