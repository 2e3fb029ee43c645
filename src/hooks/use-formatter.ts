import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';
import type { Formatter } from '../lib/formatter';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
