import type { Database } from '../../db/database';
import type { Services } from '../../services/services';

/** What a sync needs. The Android widget task has these without starting the app. */
export interface SyncServices extends Services {
  database: Database;
}
