import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PreviewFrame, PreviewText, type WidgetPreviewProps } from './widget-preview-parts';
import type { NoteWidgetContent } from '../../services/widget-service';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/stack';
import { spacing } from '../../ui/tokens';

export function NoteWidgetPreview({ content, size }: WidgetPreviewProps<NoteWidgetContent>): ReactNode {
  return (
    <PreviewFrame name="Pinned note" size={size} background="accentContainer" style={styles.frame}>
      <Row gap="xs">
        <Icon icon={StickyNote} color="accent" size={13} />
        <PreviewText
          variant="caption"
          weight="semibold"
          color="accent"
          ellipsizeMode="middle"
          style={styles.heading}
        >
          {content.heading}
        </PreviewText>
      </Row>
      <PreviewText variant="excerpt" numberOfLines={5} style={styles.text}>
        {content.text}
      </PreviewText>
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.lg, gap: 6 },
  heading: { flex: 1, fontSize: 12 },
  text: { fontSize: 15, lineHeight: 20 },
});
