import { useDatabaseQuery } from './use-database-query';
import { getSettings, type Settings } from '../core/settings/settings-repository';

export function useSettings(): Settings | undefined {
  return useDatabaseQuery(['settings'], getSettings);
}
