import { listProjects, type Project } from '../core/projects/project-repository';
import { useDatabaseQuery } from './use-database-query';

export function useProjects(): Project[] | undefined {
  return useDatabaseQuery(['projects'], listProjects);
}
