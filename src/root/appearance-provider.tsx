import { StatusBar } from 'expo-status-bar';
import { type ReactNode, use, useEffect } from 'react';

import { usePreference } from '../hooks/use-preference';
import { useServices } from '../hooks/use-services';
import { ColorSchemeContext } from '../ui/theme';

/** Overrides the system's colour scheme with the user's choice. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { setNativeAppearance } = useServices();
  const appearance = usePreference('appearance');
  const systemScheme = use(ColorSchemeContext);
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => setNativeAppearance(appearance), [setNativeAppearance, appearance]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
