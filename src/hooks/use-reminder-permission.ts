import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAction } from './use-action';
import { useAppStateListener } from './use-app-state-listener';
import { useServices } from './use-services';
import {
  getReminderPermission,
  type ReminderPermission,
  requestReminderPermission,
} from '../core/reminders/reminder-permission';

const QUERY_KEY = ['reminderPermission'];

export function useReminderPermission(): ReminderPermission | undefined {
  const services = useServices();
  const { data, refetch } = useQuery({ queryKey: QUERY_KEY, queryFn: () => getReminderPermission(services) });
  // The user can change the permission in the system's settings.
  useAppStateListener((status) => {
    if (status === 'active') void refetch();
  });
  return data;
}

/** Returns a function that runs `request` and then refreshes `useReminderPermission`. */
export function usePermissionRequest(request = requestReminderPermission): () => void {
  const services = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useAction(
    () => request(services).finally(() => queryClient.invalidateQueries({ queryKey: QUERY_KEY })),
    { errorMessage: 'Reminders couldn’t be turned on. Please try again.' },
  );
  return () => mutate();
}
