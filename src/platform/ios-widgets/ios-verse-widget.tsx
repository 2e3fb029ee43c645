import { Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  resizable,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { IosWidgetProps } from './ios-widget-props';
import type { VerseWidgetContent } from '../../services/widget-service';

export function IosVerseWidget(
  { content, palettes }: IosWidgetProps<VerseWidgetContent & { url: string; fontSize: number }>,
  { widgetFamily, colorScheme, widgetRenderingMode }: WidgetEnvironment,
): JSX.Element {
  'widget';
  if (!content || !palettes) {
    return (
      <VStack modifiers={[padding({ all: 8 }), containerBackground('clear', 'widget')]}>
        <Text modifiers={[font({ size: 14, design: 'serif' }), multilineTextAlignment('center')]}>
          Open the app to refresh
        </Text>
      </VStack>
    );
  }

  const fullFrame = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' });
  if (widgetFamily === 'accessoryRectangular') {
    return (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[fullFrame, containerBackground('clear', 'widget'), widgetURL(content.url)]}
      >
        <Text modifiers={[font({ size: 13, weight: 'semibold' }), lineLimit(1), minimumScaleFactor(0.8)]}>
          {content.reference}
        </Text>
        {content.text !== '' && (
          <Text modifiers={[font({ size: 12, design: 'serif' }), lineLimit(3)]}>{content.text}</Text>
        )}
      </VStack>
    );
  }

  const scheme = colorScheme === 'dark' ? 'dark' : 'light';
  const size = widgetFamily === 'systemSmall' ? 'small' : 'medium';
  const textModifiers = [
    padding({ horizontal: 16, top: 14, bottom: 6 }),
    fullFrame,
    foregroundStyle(palettes[scheme].onIllustration),
  ];
  // A tinted Home Screen would turn the image into a solid block.
  const showsLandscape = widgetRenderingMode === 'fullColor';

  return (
    <ZStack modifiers={[containerBackground(palettes.light.primary, 'widget'), widgetURL(content.url)]}>
      {showsLandscape && (
        <Image assetName={`landscape-${size}-${scheme}`} modifiers={[resizable(), accessibilityHidden()]} />
      )}
      {size === 'medium' && content.text !== '' ? (
        <VStack alignment="leading" spacing={0} modifiers={textModifiers}>
          <Text modifiers={[font({ size: content.fontSize, design: 'serif' }), minimumScaleFactor(0.9)]}>
            {content.text}
          </Text>
          <Spacer minLength={32} />
          <Text modifiers={[font({ size: 12, weight: 'semibold' }), lineLimit(1)]}>{content.citation}</Text>
        </VStack>
      ) : (
        <VStack alignment="leading" spacing={6} modifiers={textModifiers}>
          <Text modifiers={[font({ size: 10, weight: 'semibold' }), kerning(0.8), lineLimit(1)]}>
            VERSE OF THE DAY
          </Text>
          <Text
            modifiers={[
              font({ size: size === 'small' ? 19 : 26, weight: 'semibold', design: 'serif' }),
              lineLimit(2),
              minimumScaleFactor(0.7),
            ]}
          >
            {content.reference}
          </Text>
        </VStack>
      )}
    </ZStack>
  );
}
