import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { ActionFooter } from './action-footer';
import { CountTable } from './count-table';
import { type BackupSource, useBackupImport } from './use-backup-import';
import { DetailScreen } from '../../components/detail-screen';
import type { Backup } from '../../core/backup/backup-file';
import { countExportedRows } from '../../core/backup/backup-repository';
import { SNAPSHOT_RETENTION_DAYS } from '../../core/backup/pre-import-snapshots';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import { useTranslationImport } from '../../hooks/use-translation-import';
import { toLocalDateTime } from '../../lib/time-zone';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

interface ImportConfirmationProps {
  backup: Backup;
  source: BackupSource;
  onCancel: () => void;
}

export function ImportConfirmation({ backup, source, onCancel }: ImportConfirmationProps): ReactNode {
  const { formatDate, formatTime } = useFormatter();
  const { date, time } = toLocalDateTime(backup.exportedAt, useCurrentTime().timeZone);
  const rowCounts = useDatabaseQuery(['exportedRowCounts'], countExportedRows);
  const { percent, startImport } = useBackupImport(backup, source);
  const { progress: translationProgress } = useTranslationImport();
  const footerProps =
    percent === 100 && translationProgress
      ? { progressTitle: `Preparing ${translationProgress.bookName}…`, percent: translationProgress.percent }
      : { progressTitle: 'Restoring your data…', percent };

  return (
    <DetailScreen
      title="Replace your data?"
      subtitle={`${source === 'file' ? 'Exported on' : 'Your data as it was on'} ${formatDate(date, 'monthDayYear')} at ${formatTime(time)}`}
      footer={
        <ActionFooter {...footerProps}>
          <Button label="Replace all" variant="danger" onPress={startImport} />
          <Button label="Cancel" variant="text" size="small" onPress={onCancel} />
        </ActionFooter>
      }
    >
      <Banner
        icon={TriangleAlert}
        message={`This replaces everything in the app. You can undo it in Settings for ${SNAPSHOT_RETENTION_DAYS} days.`}
      />
      {rowCounts && (
        <CountTable
          columns={[
            { title: 'Phone', getCount: (table) => rowCounts.get(table) ?? 0 },
            { title: 'Backup', getCount: (table) => backup.rowsByTable[table]?.length ?? 0 },
          ]}
        />
      )}
    </DetailScreen>
  );
}
