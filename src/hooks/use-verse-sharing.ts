import { useAction } from './use-action';
import { useActiveTranslation } from './use-active-translation';
import { useServices } from './use-services';
import { formatQuotation, type Verse } from '../core/bible/verse-repository';
import { showToast } from '../ui/toast';

interface VerseSharing {
  hasText: boolean;
  copyVerses: () => void;
  shareVerses: () => void;
}

export function useVerseSharing(verses: readonly Verse[]): VerseSharing {
  const { copyText, shareText } = useServices();
  const abbreviation = useActiveTranslation()?.abbreviation ?? '';
  const copying = useAction(copyText, {
    errorMessage: 'The text couldn’t be copied.',
    onSuccess: () => showToast('Copied'),
  });
  const sharing = useAction(shareText, { errorMessage: 'The text couldn’t be shared.' });
  return {
    hasText: verses.some(({ text }) => text !== null),
    copyVerses: () => copying.mutate(formatQuotation(verses, abbreviation)),
    shareVerses: () => sharing.mutate(formatQuotation(verses, abbreviation)),
  };
}
