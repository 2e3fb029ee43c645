import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from './appearance-provider';
import { CurrentTimeProvider } from './current-time-provider';
import { ErrorBoundary } from './error-boundary';
import { FormatterProvider } from './formatter-provider';
import { createQueryClient } from './query-client';
import { ServicesProvider, type ServicesProviderProps } from './services-provider';
import { ColorSchemeContext } from '../ui/theme';

export type AppProvidersProps = ServicesProviderProps;

export function AppProviders({ children, ...props }: AppProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ColorSchemeContext value={systemScheme}>
              <ErrorBoundary>
                <ServicesProvider {...props}>
                  <AppearanceProvider>
                    <FormatterProvider>
                      <CurrentTimeProvider>{children}</CurrentTimeProvider>
                    </FormatterProvider>
                  </AppearanceProvider>
                </ServicesProvider>
              </ErrorBoundary>
            </ColorSchemeContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
