import { type CurrentTime, getCurrentTime } from './current-time';
import type { Services } from '../../services/services';

/** The timestamps and ids for one write. Repositories take it as their last parameter. */
export interface WriteContext extends CurrentTime {
  createId: () => string;
}

export function createWriteContext({ clock, createId }: Pick<Services, 'clock' | 'createId'>): WriteContext {
  return { ...getCurrentTime(clock), createId };
}
