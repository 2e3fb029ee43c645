import type { JSX, ReactNode } from 'react';
import {
  type HexColor,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { getDeepLink } from '../../core/links/deep-link';
import type { WidgetSize } from '../../core/widgets/widget-layout';
import { type ColorScheme, radii } from '../../ui/tokens';

/** The library calls widget components as plain functions: they cannot use hooks or return a fragment or null. */
export interface AndroidWidgetProps<Content> {
  content: Content;
  scheme: ColorScheme;
  size: WidgetSize;
  /** In dp. */
  width: number;
  height: number;
}

/** The names of the font files that `app.config.ts` gives to the widgets. */
const FONT_FAMILIES = {
  serif: 'Literata_400Regular',
  serifSemibold: 'Literata_600SemiBold',
  sansMedium: 'Inter_500Medium',
  sansSemibold: 'Inter_600SemiBold',
};

export function toHexColor(color: string): HexColor {
  return `#${color.slice(1)}`;
}

export function countLines(availableHeight: number, lineHeight: number): number {
  return Math.max(1, Math.floor(availableHeight / lineHeight));
}

interface WidgetFrameProps {
  path: string;
  /** A widget is a bitmap, so TalkBack reads only this. */
  label: string;
  backgroundColor: string;
  children: ReactNode;
}

export function WidgetFrame({ path, label, backgroundColor, children }: WidgetFrameProps): JSX.Element {
  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: getDeepLink(path) }}
      accessibilityLabel={label}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        backgroundColor: toHexColor(backgroundColor),
        borderRadius: radii.verseCard,
        overflow: 'hidden',
      }}
    >
      {children}
    </OverlapWidget>
  );
}

interface WidgetTextProps extends Omit<TextWidgetStyle, 'color' | 'fontFamily'> {
  text: string;
  font: keyof typeof FONT_FAMILIES;
  color: string;
  maxLines?: number;
  truncate?: 'MIDDLE' | 'END';
}

/** Ignores the system's text size, because `maxLines` is calculated from the widget's height. */
export function WidgetText({
  text,
  font,
  color,
  maxLines = 1,
  truncate = 'END',
  ...style
}: WidgetTextProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate={truncate}
      allowFontScaling={false}
      style={{ ...style, fontFamily: FONT_FAMILIES[font], color: toHexColor(color) }}
    />
  );
}

/** Draws `markup`, whose coordinates run from 0 to 24, as a square of `size` dp. */
export function WidgetIcon({ size, markup }: { size: number; markup: string }): JSX.Element {
  return (
    <SvgWidget
      style={{ width: size, height: size }}
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke-linecap="round" stroke-linejoin="round">${markup}</svg>`}
    />
  );
}
