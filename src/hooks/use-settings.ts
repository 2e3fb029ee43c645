import { getSettings, type Settings } from '../core/settings/settings-repository';
import { useDatabaseQuery } from './use-database-query';

export function useSettings(): Settings | undefined {
  return useDatabaseQuery(['settings'], getSettings);
}
