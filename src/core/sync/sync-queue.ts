import type { SyncServices } from './sync-services';
import type { Database } from '../../db/database';
import { memoize } from '../../lib/memoize';
import { createTaskQueue, type TaskQueue } from '../../lib/task-queue';

// The app and the Android widget task share one `Database`, and therefore one queue.
const getSyncQueue = memoize<Database, TaskQueue>(createTaskQueue);

/** Runs `task` while no other sync or data replacement runs. Awaiting a nested call deadlocks. */
export function runInSyncQueue<Result>(
  { database }: SyncServices,
  task: () => Promise<Result>,
): Promise<Result> {
  return getSyncQueue(database)(task);
}
