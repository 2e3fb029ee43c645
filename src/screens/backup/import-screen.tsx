import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ActionFooter } from './action-footer';
import { ImportConfirmation } from './import-confirmation';
import { getReadErrorMessage } from './read-error-message';
import { useProgressAction } from './use-progress-action';
import { BackBar } from '../../components/back-bar';
import type { Backup } from '../../core/backup/backup-file';
import { pickBackup } from '../../core/backup/backup-import';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenScrollView, screenStyles } from '../../ui/screen';

/** Opened from Settings and from onboarding. */
export function ImportScreen(): ReactNode {
  const services = useServices();
  const [backup, setBackup] = useState<Backup | null>(null);
  const { start: chooseFile, percent } = useProgressAction(
    async (onProgress) => setBackup(await pickBackup(services, onProgress)),
    { errorMessage: getReadErrorMessage },
  );

  if (backup) return <ImportConfirmation backup={backup} source="file" onCancel={() => setBackup(null)} />;
  return (
    <Screen>
      <BackBar />
      <ScreenScrollView>
        <EmptyState
          title="Import a backup"
          message="Choose a file that you exported from this app. You’ll see what it holds before anything changes."
        />
      </ScreenScrollView>
      <View style={screenStyles.footer}>
        <ActionFooter progressTitle="Checking the file…" percent={percent}>
          <Button label="Choose a file" onPress={() => chooseFile()} />
        </ActionFooter>
      </View>
    </Screen>
  );
}
