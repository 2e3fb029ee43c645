import { useDatabaseQuery } from './use-database-query';
import { listProjects, type Project } from '../core/projects/project-repository';

export function useProjects(): Project[] | undefined {
  return useDatabaseQuery(['projects'], listProjects);
}
