import type { Connection } from '../../db/database';
import type { WidgetAction } from '../../services/widget-service';
import { type HabitCheckChange, writeHabitCheck } from '../habits/habit-check-repository';
import { findHabit } from '../habits/habit-repository';
import type { SyncServices } from '../sync/sync-services';

// An action stays on the widget until a publication succeeds. Applying it again would undo a later edit.
const CONSUMED_IDS_STORAGE_KEY = 'consumedWidgetActionIds';

/** Accepts any date, because the app can stay closed for weeks. Ignores a habit that no longer exists. */
export async function writeWidgetCheck(connection: Connection, change: HabitCheckChange): Promise<void> {
  if (await findHabit(connection, change.habitId)) await writeHabitCheck(connection, change);
}

/** Writes those of `actions` that are not yet consumed. */
export async function applyWidgetActions(services: SyncServices, actions: WidgetAction[]): Promise<void> {
  if (actions.length === 0) return;
  const consumedIds: string[] = JSON.parse(
    (await services.keyValueStore.getItem(CONSUMED_IDS_STORAGE_KEY)) ?? '[]',
  );
  await services.database.runWrite(async (connection) => {
    for (const action of actions) {
      if (!consumedIds.includes(action.actionId)) await writeWidgetCheck(connection, action);
    }
  });
  await setConsumedActions(services, actions);
}

/** Replaces the record of the actions that `applyWidgetActions` skips. */
export async function setConsumedActions(
  { keyValueStore }: SyncServices,
  actions: WidgetAction[],
): Promise<void> {
  const json = JSON.stringify(actions.map(({ actionId }) => actionId));
  const storedJson = (await keyValueStore.getItem(CONSUMED_IDS_STORAGE_KEY)) ?? '[]';
  if (json !== storedJson) await keyValueStore.setItem(CONSUMED_IDS_STORAGE_KEY, json);
}
