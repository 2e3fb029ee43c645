import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Card } from '../../ui/card';
import { Field } from '../../ui/field';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';

const IOS_INSTRUCTIONS = {
  steps: [
    'Touch and hold an empty part of your Home Screen.',
    'Tap Edit or +, then Add Widget.',
    'Find Christian Life Planner, and choose a widget and its size.',
  ],
  hint: 'The daily verse also fits on your Lock Screen.',
};

const ANDROID_INSTRUCTIONS = {
  steps: [
    'Touch and hold an empty part of your home screen.',
    'Tap Widgets and find Christian Life Planner.',
    'Drag a widget to where you want it.',
  ],
  hint: 'Touch and hold a widget to make it smaller or larger.',
};

export function WidgetInstructions(): ReactNode {
  const { steps, hint } = Platform.OS === 'android' ? ANDROID_INSTRUCTIONS : IOS_INSTRUCTIONS;
  return (
    <Field label="How to add a widget" hint={hint}>
      <Card>
        <Column gap="md">
          {steps.map((step, index) => (
            <Row key={step} gap="md" align="flex-start">
              <Text weight="semibold" color="primary" style={{ fontVariant: ['tabular-nums'] }}>
                {index + 1}
              </Text>
              <Column fill>
                <Text>{step}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </Field>
  );
}
