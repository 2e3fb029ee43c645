import { type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';

import { PreviewFrame, PreviewText, type WidgetPreviewProps } from './widget-preview-parts';
import {
  getReferenceFontSize,
  getVerseTypography,
  VERSE_VERTICAL_INSET,
  WIDGET_HEIGHT,
  WIDGET_HILL_HEIGHTS,
  WIDGET_LANDSCAPE_PERIODS,
} from '../../core/widgets/widget-layout';
import type { VerseWidgetContent } from '../../services/widget-service';
import { LandscapeBackground } from '../../ui/landscape-background';
import { Column } from '../../ui/stack';
import { ColorSchemeContext } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

export function VerseWidgetPreview({ content, size }: WidgetPreviewProps<VerseWidgetContent>): ReactNode {
  const scheme = use(ColorSchemeContext);
  const { reference, citation, text } = content;
  const verseStyle = getVerseTypography(text);
  const referenceFontSize = getReferenceFontSize(reference, size);

  return (
    <PreviewFrame name="Daily verse" size={size}>
      <LandscapeBackground period={WIDGET_LANDSCAPE_PERIODS[scheme]} hillHeight={WIDGET_HILL_HEIGHTS[size]} />
      {size === 'medium' && text !== '' ? (
        <Column fill justify="space-between" style={styles.textLayer}>
          <PreviewText
            variant="scripture"
            color="onIllustration"
            style={verseStyle}
            numberOfLines={Math.floor((WIDGET_HEIGHT - VERSE_VERTICAL_INSET) / verseStyle.lineHeight)}
          >
            {text}
          </PreviewText>
          <PreviewText variant="caption" weight="semibold" color="onIllustration" style={styles.citation}>
            {citation}
          </PreviewText>
        </Column>
      ) : (
        <Column gap="xs" style={styles.textLayer}>
          <PreviewText variant="overline" color="onIllustration" style={styles.overline}>
            Verse of the day
          </PreviewText>
          <PreviewText
            variant="title"
            color="onIllustration"
            numberOfLines={2}
            style={{ fontSize: referenceFontSize, lineHeight: referenceFontSize * 1.3 }}
          >
            {reference}
          </PreviewText>
        </Column>
      )}
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  textLayer: { paddingHorizontal: spacing.lg, paddingTop: 14, paddingBottom: 5 },
  citation: { fontSize: 12 },
  overline: { fontSize: 10 },
});
