import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { renderScreenLayout } from './screen-layout';

// An anchor stays under a screen that a link opens from a cold start, so Back has a destination.
export const mainStackSettings = { anchor: '(tabs)' };
export const bibleStackSettings = { anchor: 'index' };

/** Presents a route file named `form` as a modal, and pushes every other. */
export function StackLayout(): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        // With an explicit `card`, iOS would put a screen that a link opens under an open form.
        presentation: route.name.endsWith('form') ? 'modal' : undefined,
      })}
      screenLayout={renderScreenLayout}
    />
  );
}
