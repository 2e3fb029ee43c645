import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { DetailScreen } from '../../components/detail-screen';
import { ImportProgressCard } from '../../components/import-progress-card';
import { listStoredTranslations } from '../../core/bible/translation-repository';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useServices } from '../../hooks/use-services';
import { useTranslationImport } from '../../hooks/use-translation-import';
import { Banner } from '../../ui/banner';
import { CardList } from '../../ui/card';
import { RadioRow } from '../../ui/radio-row';
import { showToast } from '../../ui/toast';

export function TranslationScreen(): ReactNode {
  const { bibleSource } = useServices();
  const storedTranslations = useDatabaseQuery(['storedTranslations'], listStoredTranslations) ?? [];
  const { progress, startImport } = useTranslationImport(() => showToast('Your Bible is ready'));
  const selectedId =
    progress?.translationId ?? storedTranslations.find(({ status }) => status === 'ready')?.id;
  const failedTranslations = progress ? [] : storedTranslations.filter(({ status }) => status === 'failed');

  return (
    <DetailScreen
      title="Translation"
      subtitle="Your notes, highlights and pins stay when you switch. No connection is needed."
    >
      <CardList role="radiogroup" aria-label="Translation">
        {bibleSource.listTranslations().map(({ id, name, abbreviation, description }) => (
          <RadioRow
            key={id}
            title={name}
            subtitle={`${abbreviation} · ${description}`}
            isSelected={id === selectedId}
            onPress={() => id !== selectedId && startImport(id)}
          />
        ))}
      </CardList>
      {progress && <ImportProgressCard progress={progress} />}
      {failedTranslations.map(({ id, name }) => (
        <Banner
          key={id}
          icon={CircleAlert}
          tone="danger"
          message={`${name} couldn’t be prepared. Nothing was changed.`}
          action={{ label: 'Try again', onPress: () => startImport(id) }}
        />
      ))}
    </DetailScreen>
  );
}
