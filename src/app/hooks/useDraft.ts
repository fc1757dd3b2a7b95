import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useSession } from '../contexts/SessionContext';

/** Like `useState`, for JSON that the signed-in user typed and that outlasts the app. `undefined` removes the draft. */
export function useDraft<Draft>(key: string): [Draft | undefined, (draft: Draft | undefined) => void] {
  const { drafts } = useSession();
  const draft = useStore(drafts.store, (values) => values[key] as Draft | undefined);
  const setDraft = useCallback((value: Draft | undefined) => void drafts.setValue(key, value), [drafts, key]);
  return [draft, setDraft];
}
