import { createContext } from 'react';

import type { AppServices } from '../core/startup/start-app';
import { useRequiredContext } from './use-required-context';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
