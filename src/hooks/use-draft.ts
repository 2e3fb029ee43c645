import { useState } from 'react';

import { useUpdatePreferences } from './use-preference';
import { useServices } from './use-services';
import type { Draft } from '../core/preferences/preferences';

interface DraftStore {
  initialDraft: Draft | undefined;
  storeDraft: (draft: Draft) => void;
  clearDraft: () => void;
}

/** Keeps an editor's text that the database did not accept, until the editor opens again. */
export function useDraft(key: string): DraftStore {
  const { preferenceStore } = useServices();
  const updatePreferences = useUpdatePreferences();
  const [initialDraft] = useState(preferenceStore.getPreferences().drafts[key]);

  return {
    initialDraft,
    storeDraft: (draft) =>
      updatePreferences({ drafts: { ...preferenceStore.getPreferences().drafts, [key]: draft } }),
    clearDraft() {
      const { [key]: draft, ...otherDrafts } = preferenceStore.getPreferences().drafts;
      if (draft) updatePreferences({ drafts: otherDrafts });
    },
  };
}
