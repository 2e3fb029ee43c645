import { writeWidgetCheck } from './widget-actions';
import { readWidgetSnapshot } from './widget-snapshot';
import type { Services } from '../../services/services';
import type { WidgetSnapshot } from '../../services/widget-service';
import { resetDueChecklists } from '../checklists/checklist-reset';
import type { HabitCheckChange } from '../habits/habit-check-repository';
import { initializeSettings } from '../settings/settings-repository';
import { syncDevice } from '../sync/device-sync';
import { runInSyncQueue } from '../sync/sync-queue';
import { getCurrentTime } from '../time/current-time';

export interface WidgetTask {
  /** The press that started the task, if any. */
  check: HabitCheckChange | null;
  /** Draws the widget that started the task. A new or resized one needs this even if no content changed. */
  drawWidget: (snapshot: WidgetSnapshot) => void;
}

/**
 * Handles a widget's refresh or press, whether or not the app is open. It must not call `startApp`, which
 * would clear a translation import that the app is running.
 */
export async function runWidgetTask(services: Services, { check, drawWidget }: WidgetTask): Promise<void> {
  const database = await services.openDatabase();
  const syncServices = { ...services, database };

  await runInSyncQueue(syncServices, async () => {
    const currentTime = getCurrentTime(services.clock);
    const snapshot = await database.runWrite(async (connection) => {
      await initializeSettings(connection, services);
      if (check) await writeWidgetCheck(connection, check);
      await resetDueChecklists(connection, currentTime);
      return readWidgetSnapshot(connection, currentTime);
    });
    drawWidget(snapshot);
  });
  await syncDevice(syncServices);
}
