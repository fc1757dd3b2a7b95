import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ThreadContent } from '../../entities/threads/entries';
import { useSession } from '../contexts/SessionContext';
import { useDraft } from './useDraft';

type UpdateDraft = (getDraft: (current: ThreadContent) => ThreadContent) => void;

const EMPTY_DRAFT: ThreadContent = { text: '', attachments: [] };

function getDraftKey(threadId: string): string {
  return `thread/${threadId}`;
}

/** Returns those of `threadIds` that have a draft. Editing a draft does not change the result. */
export function useThreadIdsWithDraft(threadIds: readonly string[]): string[] {
  return useStore(
    useSession().drafts.store,
    useShallow((drafts) => threadIds.filter((threadId) => getDraftKey(threadId) in drafts)),
  );
}

/** Returns the unsent content of a thread's composer. An empty draft is removed from storage. */
export function useThreadDraft(threadId: string): [ThreadContent, UpdateDraft] {
  const { drafts } = useSession();
  const key = getDraftKey(threadId);
  const [draft = EMPTY_DRAFT, setDraft] = useDraft<ThreadContent>(key);

  const updateDraft: UpdateDraft = (getDraft) => {
    const updated = getDraft((drafts.store.getState()[key] as ThreadContent | undefined) ?? EMPTY_DRAFT);
    setDraft(updated.text || updated.attachments.length > 0 ? updated : undefined);
  };

  return [draft, updateDraft];
}
