import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';

import { useAction } from '../hooks/use-action';
import { ListRow } from '../ui/list-row';

export function ExactAlarmRow({ openSettings }: { openSettings: () => Promise<void> }): ReactNode {
  const { mutate } = useAction(openSettings, { errorMessage: 'Your phone’s settings couldn’t be opened.' });
  return (
    <ListRow
      icon={AlarmClock}
      title="Exact reminder times"
      subtitle="Allow “Alarms & reminders”, or Android may deliver them late."
      onPress={() => mutate()}
    />
  );
}
