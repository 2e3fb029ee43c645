import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { useActiveTranslation } from '../../hooks/use-active-translation';
import { useServices } from '../../hooks/use-services';
import { Banner } from '../../ui/banner';

const THE_LORD_PATTERN = /\bthe lord\b/gi;

/** Offers a remembered phrase, such as "the Lord is my shepherd", in the active translation's wording. */
export function useDivineNameHint(
  query: string,
  onChangeQuery: (query: string) => void,
): ReactElement | null {
  const translationId = useActiveTranslation()?.id;
  const divineName = useServices()
    .bibleSource.listTranslations()
    .find(({ id }) => id === translationId)?.divineName;
  const suggestedQuery = divineName ? query.replace(THE_LORD_PATTERN, divineName) : query;

  if (suggestedQuery === query) return null;
  return (
    <Banner
      icon={Info}
      message={`In the Old Testament, this translation has “${divineName}” for “the Lord”.`}
      action={{ label: `Search “${suggestedQuery}”`, onPress: () => onChangeQuery(suggestedQuery) }}
    />
  );
}
