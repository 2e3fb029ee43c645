import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode, use } from 'react';

import { renderScreenLayout } from './screen-layout';
import { useBackupLifecycle } from './use-backup-lifecycle';
import { useDataLifecycle } from './use-data-lifecycle';
import { useJournalLockLifecycle } from './use-journal-lock-lifecycle';
import { usePreference } from '../hooks/use-preference';
import { SheetProvider } from '../ui/sheet-provider';
import { ColorSchemeContext } from '../ui/theme';
import { ToastHost } from '../ui/toast';
import { palettes } from '../ui/tokens';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...palettes.light } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, ...palettes.dark } },
};

export function RootLayout(): ReactNode {
  const isOnboarded = usePreference('isOnboarded');
  useDataLifecycle();
  useBackupLifecycle();
  useJournalLockLifecycle();

  return (
    <ThemeProvider value={NAVIGATION_THEMES[use(ColorSchemeContext)]}>
      <SheetProvider>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }} screenLayout={renderScreenLayout}>
          <Stack.Protected guard={isOnboarded}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name="onboarding" />
            <Stack.Screen name="restore" />
          </Stack.Protected>
        </Stack>
      </SheetProvider>
      <ToastHost />
    </ThemeProvider>
  );
}
