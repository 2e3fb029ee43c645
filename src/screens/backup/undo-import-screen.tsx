import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';

import { ActionFooter } from './action-footer';
import { ImportConfirmation } from './import-confirmation';
import { getReadErrorMessage } from './read-error-message';
import { useProgressAction } from './use-progress-action';
import { DetailScreen } from '../../components/detail-screen';
import { goBack } from '../../components/navigation';
import { type Backup, readBackupFile } from '../../core/backup/backup-file';
import { SNAPSHOT_RETENTION_DAYS } from '../../core/backup/pre-import-snapshots';
import { useInstantFormatter } from '../../hooks/use-instant-formatter';
import { useServices } from '../../hooks/use-services';
import { useSnapshots } from '../../hooks/use-snapshots';
import { CardList } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';

export function UndoImportScreen(): ReactNode {
  const { snapshotDirectory } = useServices().files;
  const formatInstant = useInstantFormatter();
  const snapshots = useSnapshots();
  const [backup, setBackup] = useState<Backup | null>(null);
  const { start: openSnapshot, percent } = useProgressAction(
    async (onProgress, fileName: string) =>
      setBackup(await readBackupFile(await snapshotDirectory.openFile(fileName), onProgress)),
    { errorMessage: getReadErrorMessage },
  );

  if (backup)
    return <ImportConfirmation backup={backup} source="snapshot" onCancel={() => setBackup(null)} />;
  return (
    <DetailScreen
      title="Undo an import"
      subtitle={`The data that an import replaces is kept for ${SNAPSHOT_RETENTION_DAYS} days, so you can go back to it.`}
      footer={<ActionFooter progressTitle="Checking the copy…" percent={percent} />}
    >
      {snapshots?.length === 0 && (
        <EmptyState title="Nothing to undo." action={{ label: 'Go back', onPress: goBack }} />
      )}
      {snapshots && snapshots.length > 0 && (
        <CardList>
          {snapshots.map(({ fileName, createdAt }) => (
            <ListRow
              key={fileName}
              icon={Undo2}
              title={formatInstant(createdAt)}
              subtitle="Go back to before this import"
              onPress={() => openSnapshot(fileName)}
            />
          ))}
        </CardList>
      )}
    </DetailScreen>
  );
}
