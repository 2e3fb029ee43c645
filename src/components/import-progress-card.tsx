import type { ReactNode } from 'react';

import type { ImportProgress } from '../core/bible/translation-importer';
import { useServices } from '../hooks/use-services';
import { Button } from '../ui/button';
import { ProgressCard } from '../ui/progress-card';
import { Column } from '../ui/stack';

export function ImportProgressCard({ progress }: { progress: ImportProgress }): ReactNode {
  const { translationImporter } = useServices();
  return (
    <Column>
      <ProgressCard title={`Preparing ${progress.bookName}…`} percent={progress.percent} />
      <Button label="Cancel" variant="text" onPress={translationImporter.cancelImport} />
    </Column>
  );
}
