import { createContext, use } from 'react';

import { type Colors, type ColorScheme, palettes } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return palettes[use(ColorSchemeContext)];
}
