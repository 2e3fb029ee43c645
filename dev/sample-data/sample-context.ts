import type { WriteContext } from '../../src/core/time/write-context';
import type { Connection } from '../../src/db/database';
import { addDays } from '../../src/lib/local-date';
import { type LocalTime, toInstant } from '../../src/lib/time-zone';

/** Returns the context of a write that happened `dayOffset` days from today. */
export function shiftContext(
  context: WriteContext,
  dayOffset: number,
  time: LocalTime = '07:10',
): WriteContext {
  const today = addDays(context.today, dayOffset);
  return { ...context, today, time, now: toInstant({ date: today, time }, context.timeZone) };
}

export type ProjectIds = Record<'faith' | 'family' | 'church' | 'work', string>;

export interface SampleContext {
  connection: Connection;
  context: WriteContext;
  projectIds: ProjectIds;
}
