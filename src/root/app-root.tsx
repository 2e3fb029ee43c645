import { ExpoRoot, type RequireContext } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders, type AppProvidersProps } from './app-providers';

interface AppRootProps extends Omit<AppProvidersProps, 'children'> {
  /** The `require.context` of `src/app`. */
  routeContext: RequireContext;
}

export function AppRoot({ routeContext, ...props }: AppRootProps): ReactNode {
  return (
    <AppProviders {...props}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
