import { Button, Gauge, HStack, Image, ProgressView, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  buttonStyle,
  containerBackground,
  contentShape,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  kerning,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  privacySensitive,
  progressViewStyle,
  scaleEffect,
  shapes,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { IosWidgetProps } from './ios-widget-props';
import type { HabitsWidgetContent, WidgetAction, WidgetHabit } from '../../services/widget-service';

interface IosHabitsWidgetProps extends IosWidgetProps<HabitsWidgetContent & { url: string }> {
  /** The presses on this timeline entry, which the app reads on its next sync. */
  actions?: WidgetAction[];
}

export function IosHabitsWidget(
  { content, palettes, actions = [] }: IosHabitsWidgetProps,
  { widgetFamily, colorScheme }: WidgetEnvironment,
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

  const ROW_COUNT = 3;
  const { date } = content;
  const colors = colorScheme === 'dark' ? palettes.dark : palettes.light;
  const habits = content.dueHabits.map(({ id, title, isChecked }) => ({
    id,
    title,
    isChecked: actions.findLast(({ habitId }) => habitId === id)?.isChecked ?? isChecked,
  }));
  const checkedHabits = habits.filter(({ isChecked }) => isChecked);
  const uncheckedFirst = habits.filter(({ isChecked }) => !isChecked).concat(checkedHabits);
  const progress = checkedHabits.length / habits.length;
  const rootModifiers = [
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
    foregroundStyle(colors.text),
    containerBackground(colors.surface, 'widget'),
    widgetURL(content.url),
  ];
  const heading = (
    <Text
      modifiers={[
        font({ size: 11, weight: 'semibold' }),
        kerning(0.8),
        foregroundStyle(colors.textSecondary),
      ]}
    >
      HABITS
    </Text>
  );

  // `target` names the outcome, so a second tap on a view that has not redrawn matches no button.
  const renderButton = ({ id, title, isChecked }: WidgetHabit): JSX.Element => (
    <Button
      key={id}
      target={`${isChecked ? 'uncheck' : 'check'}:${id}:${date}`}
      onPress={() => ({
        actions: actions.concat({
          actionId: `${date}:${actions.length}:${Date.now()}`,
          habitId: id,
          date,
          isChecked: !isChecked,
        }),
      })}
      modifiers={[buttonStyle('plain'), accessibilityLabel(`${title}, ${isChecked ? 'done' : 'not done'}`)]}
    >
      <HStack
        spacing={8}
        modifiers={[
          frame({ maxWidth: Infinity, minHeight: 44, alignment: 'leading' }),
          contentShape(shapes.rectangle()),
        ]}
      >
        <Image
          systemName={isChecked ? 'checkmark.circle.fill' : 'circle'}
          size={23}
          color={isChecked ? colors.primary : colors.outline}
        />
        <Text modifiers={[font({ size: 14, weight: 'medium' }), lineLimit(2), privacySensitive()]}>
          {title}
        </Text>
      </HStack>
    </Button>
  );

  if (habits.length === 0) {
    return (
      <VStack alignment="leading" spacing={8} modifiers={[padding({ all: 16 })].concat(rootModifiers)}>
        {heading}
        <Text modifiers={[font({ size: 17, design: 'serif' })]}>{content.emptyMessage}</Text>
        <Spacer minLength={0} />
      </VStack>
    );
  }

  if (widgetFamily === 'systemSmall') {
    return (
      <VStack alignment="leading" spacing={2} modifiers={[padding({ all: 16 })].concat(rootModifiers)}>
        {heading}
        <Text
          modifiers={[
            font({ size: 28, weight: 'semibold', design: 'serif' }),
            lineLimit(1),
            minimumScaleFactor(0.7),
          ]}
        >
          {`${checkedHabits.length} of ${habits.length}`}
        </Text>
        <Spacer minLength={0} />
        {uncheckedFirst.slice(0, 1).map(renderButton)}
        <ProgressView
          value={progress}
          modifiers={[progressViewStyle('linear'), tint(colors.primary), accessibilityHidden()]}
        />
      </VStack>
    );
  }

  const hiddenCount = habits.length - ROW_COUNT;
  return (
    <HStack spacing={18} modifiers={[padding({ horizontal: 16 })].concat(rootModifiers)}>
      <VStack spacing={6}>
        <ZStack modifiers={[frame({ width: 88, height: 88 })]}>
          <Gauge
            value={progress}
            modifiers={[
              gaugeStyle('circularCapacity'),
              tint(colors.primary),
              scaleEffect(1.5),
              accessibilityHidden(),
            ]}
          />
          <Text
            modifiers={[font({ size: 20, weight: 'semibold', design: 'serif' })]}
          >{`${checkedHabits.length}/${habits.length}`}</Text>
        </ZStack>
        {hiddenCount > 0 && (
          <Text
            modifiers={[font({ size: 12 }), foregroundStyle(colors.textSecondary)]}
          >{`+${hiddenCount} more`}</Text>
        )}
      </VStack>
      <VStack alignment="leading" spacing={0}>
        {(hiddenCount > 0 ? uncheckedFirst.slice(0, ROW_COUNT) : habits).map(renderButton)}
      </VStack>
    </HStack>
  );
}
