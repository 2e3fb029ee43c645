import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';
import type { AppServices } from '../core/startup/start-app';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
