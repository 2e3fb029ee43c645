import { useQuery } from '@tanstack/react-query';

import { useToday } from './use-current-time';
import { useServices } from './use-services';
import { listSnapshots, type PreImportSnapshot } from '../core/backup/pre-import-snapshots';

/** Returns the imports that can be undone, newest first, or undefined until they have loaded. */
export function useSnapshots(): PreImportSnapshot[] | undefined {
  const services = useServices();
  const today = useToday();
  return useQuery({ queryKey: ['preImportSnapshots', today], queryFn: () => listSnapshots(services) }).data;
}
