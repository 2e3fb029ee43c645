import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { useAction } from '../../hooks/use-action';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useFormatter } from '../../hooks/use-formatter';
import { usePreference } from '../../hooks/use-preference';
import { useServices } from '../../hooks/use-services';
import { useSnapshots } from '../../hooks/use-snapshots';
import { toLocalDate } from '../../lib/time-zone';
import { CardList } from '../../ui/card';
import { Field } from '../../ui/field';
import { ListRow } from '../../ui/list-row';
import { SwitchRow } from '../../ui/switch-row';
import { showErrorToast } from '../../ui/toast';

export function DataSettings(): ReactNode {
  const { formatMonthDay } = useFormatter();
  const { today, timeZone } = useCurrentTime();
  const lastExportedAt = usePreference('lastExportedAt');
  const snapshots = useSnapshots() ?? [];

  return (
    <Field
      label="Your data"
      hint="Your data is only on this phone. Export it now and then to keep a copy, or to move it to a new phone."
    >
      <CardList>
        <JournalLockRow />
        <ListRow
          icon={Upload}
          title="Export"
          value={
            lastExportedAt === null ? 'Not yet' : formatMonthDay(toLocalDate(lastExportedAt, timeZone), today)
          }
          onPress={() => router.push('/settings/export')}
        />
        <ListRow icon={Download} title="Import" onPress={() => router.push('/settings/import')} />
        {snapshots.length > 0 && (
          <ListRow icon={Undo2} title="Undo an import" onPress={() => router.push('/settings/undo-import')} />
        )}
      </CardList>
    </Field>
  );
}

function JournalLockRow(): ReactNode {
  const { journalLock } = useServices();
  const isEnabled = usePreference('isJournalLockEnabled');
  const {
    mutate: setEnabled,
    isPending,
    variables: isEnabling,
  } = useAction(journalLock.setEnabled, {
    errorMessage: 'The journal lock couldn’t be changed. Try again.',
    onSuccess(outcome) {
      if (outcome === 'noPasscode')
        showErrorToast('Set a passcode on your phone first. The journal uses it to unlock.');
    },
  });
  return (
    <SwitchRow
      icon={Lock}
      title="Lock the journal"
      isOn={isPending ? isEnabling : isEnabled}
      onChange={setEnabled}
    />
  );
}
