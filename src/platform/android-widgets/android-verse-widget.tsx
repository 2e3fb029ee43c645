import type { JSX } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { type AndroidWidgetProps, countLines, WidgetFrame, WidgetText } from './android-widget-parts';
import {
  getReferenceFontSize,
  getVerseTypography,
  VERSE_VERTICAL_INSET,
  WIDGET_HILL_HEIGHTS,
  WIDGET_LANDSCAPE_PERIODS,
} from '../../core/widgets/widget-layout';
import { buildLandscapeSvg } from '../../lib/landscape';
import type { VerseWidgetContent } from '../../services/widget-service';
import { palettes } from '../../ui/tokens';

const TEXT_LAYER_STYLE = {
  width: 'match_parent',
  height: 'match_parent',
  paddingHorizontal: 16,
  paddingTop: 14,
  paddingBottom: 6,
} as const;

export function AndroidVerseWidget({
  content,
  scheme,
  size,
  width,
  height,
}: AndroidWidgetProps<VerseWidgetContent>): JSX.Element {
  const { reference, citation, text, path } = content;
  const { onIllustration: color, surface } = palettes[scheme];
  const { fontSize, lineHeight } = getVerseTypography(text);
  const landscape = buildLandscapeSvg({
    period: WIDGET_LANDSCAPE_PERIODS[scheme],
    hillHeight: WIDGET_HILL_HEIGHTS[size],
    width,
    height,
  });

  return (
    <WidgetFrame path={path} label={`Verse of the day, ${reference}. ${text}`} backgroundColor={surface}>
      <SvgWidget svg={landscape} style={{ width, height }} />
      {size === 'medium' && text !== '' ? (
        <FlexWidget style={{ ...TEXT_LAYER_STYLE, justifyContent: 'space-between' }}>
          <WidgetText
            text={text}
            font="serif"
            color={color}
            fontSize={fontSize}
            lineHeight={lineHeight}
            maxLines={countLines(height - VERSE_VERTICAL_INSET, lineHeight)}
          />
          <WidgetText text={citation} font="sansSemibold" color={color} fontSize={12} />
        </FlexWidget>
      ) : (
        <FlexWidget style={{ ...TEXT_LAYER_STYLE, flexGap: 4 }}>
          <WidgetText
            text="VERSE OF THE DAY"
            font="sansSemibold"
            color={color}
            fontSize={10}
            letterSpacing={0.5}
          />
          <WidgetText
            text={reference}
            font="serifSemibold"
            color={color}
            fontSize={getReferenceFontSize(reference, size)}
            maxLines={2}
          />
        </FlexWidget>
      )}
    </WidgetFrame>
  );
}
