import FolderDown from 'lucide-react-native/icons/folder-down';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { ActionFooter } from './action-footer';
import { CountTable } from './count-table';
import { useBackupExport } from './use-backup-export';
import { DetailScreen } from '../../components/detail-screen';
import { countExportedRows } from '../../core/backup/backup-repository';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useInstantFormatter } from '../../hooks/use-instant-formatter';
import { usePreference } from '../../hooks/use-preference';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

export function ExportScreen(): ReactNode {
  const formatInstant = useInstantFormatter();
  const lastExportedAt = usePreference('lastExportedAt');
  const rowCounts = useDatabaseQuery(['exportedRowCounts'], countExportedRows);
  const { percent, exportToShareSheet, exportToDirectory } = useBackupExport();

  return (
    <DetailScreen
      title="Export"
      subtitle={
        lastExportedAt === null
          ? 'You haven’t exported yet.'
          : `Last export: ${formatInstant(lastExportedAt)}`
      }
      footer={
        <ActionFooter progressTitle="Preparing your file…" percent={percent}>
          <Button icon={Share} label="Export and share" onPress={exportToShareSheet} />
          {exportToDirectory && (
            <Button
              icon={FolderDown}
              label="Save to a folder"
              variant="text"
              size="small"
              onPress={exportToDirectory}
            />
          )}
        </ActionFooter>
      }
    >
      <Banner
        icon={LockOpen}
        tone="primary"
        message="Everything goes into one file, your journal too. Anyone who has the file can read it, so keep it somewhere private, away from this phone."
      />
      {rowCounts && (
        <CountTable columns={[{ title: 'In the file', getCount: (table) => rowCounts.get(table) ?? 0 }]} />
      )}
    </DetailScreen>
  );
}
