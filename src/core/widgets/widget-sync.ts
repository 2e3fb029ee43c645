import { applyWidgetActions, setConsumedActions } from './widget-actions';
import { readWidgetSnapshot } from './widget-snapshot';
import type { WidgetService } from '../../services/widget-service';
import type { SyncServices } from '../sync/sync-services';
import { getCurrentTime } from '../time/current-time';

const publishedJsonByService = new WeakMap<WidgetService, string>();

/** Writes the checks made on widgets to the database, then publishes the snapshot unless it is unchanged. */
export async function syncWidgets(services: SyncServices): Promise<void> {
  const { database, widgets, clock } = services;
  const actions = await widgets.listPendingActions();
  await applyWidgetActions(services, actions);

  const snapshot = await database.runRead((connection) =>
    readWidgetSnapshot(connection, getCurrentTime(clock)),
  );
  const json = JSON.stringify(snapshot);
  if (actions.length === 0 && json === publishedJsonByService.get(widgets)) return;

  // Publishing would erase a press that arrived during the write or the read.
  if ((await widgets.listPendingActions()).length > actions.length) return syncWidgets(services);

  // A publication that fails can still have changed some widgets.
  publishedJsonByService.delete(widgets);
  await widgets.publishSnapshot(snapshot);
  publishedJsonByService.set(widgets, json);
  await setConsumedActions(services, []);
}

/** Syncs the widgets and discards their pending actions, which refer to data that has been replaced. */
export async function resetWidgets(services: SyncServices): Promise<void> {
  await setConsumedActions(services, await services.widgets.listPendingActions());
  await syncWidgets(services);
}
