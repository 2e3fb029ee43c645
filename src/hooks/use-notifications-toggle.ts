import { useDatabaseMutation } from './use-database-mutation';
import { usePermissionRequest } from './use-reminder-permission';
import { requestPermissionForSavedReminders } from '../core/reminders/reminder-permission';
import { updateSettings } from '../core/settings/settings-repository';

export function useNotificationsToggle(): (notificationsOn: boolean) => void {
  const requestPermission = usePermissionRequest(requestPermissionForSavedReminders);
  return useDatabaseMutation(
    (connection, notificationsOn: boolean) => updateSettings(connection, { notificationsOn }),
    { onSuccess: requestPermission },
  ).mutate;
}
