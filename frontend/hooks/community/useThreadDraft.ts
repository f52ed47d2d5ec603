import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ThreadUpdate } from '../../api/generated';
import { useAccountData } from '../../context/AccountContext';
import { showToast } from '../../services/feedback';

const DRAFT_KEY = 'threadDraft';

export type ThreadValues = Required<ThreadUpdate>;

type ThreadDraft = {
  /** The draft that was stored when the component mounted: undefined while it loads, null if there is none. */
  initialDraft: ThreadValues | null | undefined;
  saveDraft: (values: ThreadValues) => void;
  discardDraft: () => void;
};

/** The unpublished thread, which stays on the phone through restarts and sign-outs. */
export function useThreadDraft(): ThreadDraft {
  const { t } = useTranslation('errors');
  const storage = useAccountData().storage.drafts;
  const [initialDraft, setInitialDraft] = useState<ThreadValues | null>();

  useEffect(() => {
    storage.readValue<ThreadValues>(DRAFT_KEY).then(setInitialDraft, () => setInitialDraft(null));
  }, [storage]);

  function saveDraft(values: ThreadValues): void {
    const hasContent = Boolean(values.title || values.body || values.imageUrl);
    const write = hasContent ? storage.writeValue(DRAFT_KEY, values) : storage.removeValue(DRAFT_KEY);
    write.catch(() => showToast(t('storage_failed')));
  }

  function discardDraft(): void {
    void storage.removeValue(DRAFT_KEY);
    setInitialDraft(null);
  }

  return { initialDraft, saveDraft, discardDraft };
}
