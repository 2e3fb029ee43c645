import { HStack, Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  lineSpacing,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { IosWidgetProps } from './ios-widget-props';
import type { NoteWidgetContent } from '../../services/widget-service';

export function IosNoteWidget(
  { content, palettes }: IosWidgetProps<NoteWidgetContent & { url: string }>,
  { colorScheme }: WidgetEnvironment,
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

  const colors = colorScheme === 'dark' ? palettes.dark : palettes.light;
  return (
    <VStack
      alignment="leading"
      spacing={8}
      modifiers={[
        padding({ all: 16 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
        containerBackground(colors.accentContainer, 'widget'),
        widgetURL(content.url),
      ]}
    >
      <HStack spacing={5} modifiers={[foregroundStyle(colors.accent)]}>
        <Image systemName="note.text" size={12} modifiers={[accessibilityHidden()]} />
        <Text modifiers={[font({ size: 12, weight: 'semibold' }), lineLimit(1), minimumScaleFactor(0.8)]}>
          {content.heading}
        </Text>
      </HStack>
      <Text
        modifiers={[
          font({ size: 15, design: 'serif' }),
          lineSpacing(2),
          foregroundStyle(colors.text),
          privacySensitive(),
        ]}
      >
        {content.text}
      </Text>
    </VStack>
  );
}
