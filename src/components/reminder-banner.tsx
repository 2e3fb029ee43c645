import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ComponentProps, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { readReminderSources } from '../core/reminders/reminder-sources';
import { getCurrentTime } from '../core/time/current-time';
import { useAction } from '../hooks/use-action';
import { useDatabaseQuery } from '../hooks/use-database-query';
import { useNotificationsToggle } from '../hooks/use-notifications-toggle';
import { usePermissionRequest, useReminderPermission } from '../hooks/use-reminder-permission';
import { useServices } from '../hooks/use-services';
import { useSettings } from '../hooks/use-settings';
import { Banner } from '../ui/banner';

interface ReminderBannerProps extends Pick<ViewProps, 'style'> {
  hasReminder: boolean;
}

/** Says why reminders cannot appear and offers the remedy. Renders nothing when they can. */
export function ReminderBanner({ hasReminder, style }: ReminderBannerProps): ReactNode {
  const { notifications } = useServices();
  const settings = useSettings();
  const permission = useReminderPermission();
  const requestPermission = usePermissionRequest();
  const setNotificationsOn = useNotificationsToggle();
  const { mutate: openSystemSettings } = useAction(notifications.openSystemSettings, {
    errorMessage: 'Your phone’s settings couldn’t be opened.',
  });

  function getBannerProps(): ComponentProps<typeof Banner> | null {
    if (!hasReminder || !settings || !permission) return null;
    if (!settings.notificationsOn) {
      return {
        icon: BellOff,
        message: 'You turned notifications off, so reminders won’t appear.',
        action: { label: 'Turn on notifications', onPress: () => setNotificationsOn(true) },
      };
    }
    switch (permission) {
      case 'granted':
        return null;
      case 'denied':
        return {
          icon: BellOff,
          message: 'Notifications are off for this app, so reminders can’t appear yet.',
          action: { label: 'Open settings', onPress: () => openSystemSettings() },
        };
      case 'undetermined':
        return {
          icon: Bell,
          message: 'Reminders need your permission before they can appear.',
          action: { label: 'Allow notifications', onPress: requestPermission },
        };
    }
  }

  const bannerProps = getBannerProps();
  return (
    bannerProps && (
      <View style={style}>
        <Banner {...bannerProps} />
      </View>
    )
  );
}

interface ListReminderBannerProps extends Pick<ViewProps, 'style'> {
  collections: ('habits' | 'deadlines')[];
}

/** The banner for the saved reminders of `collections`. It renders nothing while the user has them turned off. */
export function ListReminderBanner({ collections, style }: ListReminderBannerProps): ReactNode {
  const { clock } = useServices();
  const hasReminder = useDatabaseQuery(['hasReminder', collections], async (connection) => {
    const sources = await readReminderSources(connection, getCurrentTime(clock));
    return collections.some((collection) => sources[collection].length > 0);
  });
  return <ReminderBanner hasReminder={hasReminder ?? false} style={style} />;
}
