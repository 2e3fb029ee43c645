import { useIsScreenReaderEnabled } from '../../hooks/use-is-screen-reader-enabled';
import { usePreference } from '../../hooks/use-preference';
import { useServices } from '../../hooks/use-services';
import type { ReaderLayout } from '../../services/bible-source';

/** A screen reader always gets the verse layout, which has one control for each verse. */
export function useReaderLayout(translationId: string): ReaderLayout {
  const { bibleSource } = useServices();
  const chosenLayout = usePreference('readerLayouts')[translationId];
  const defaultLayout = bibleSource.listTranslations().find(({ id }) => id === translationId)?.defaultLayout;
  return useIsScreenReaderEnabled() ? 'verse' : (chosenLayout ?? defaultLayout ?? 'verse');
}
