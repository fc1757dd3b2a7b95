import type { ThreadContent } from '../../entities/threads/entries';
import { useSession } from '../contexts/SessionContext';
import { useDraft } from './useDraft';

type UpdateDraft = (getDraft: (current: ThreadContent) => ThreadContent) => void;

const EMPTY_DRAFT: ThreadContent = { text: '', attachments: [] };

/** Returns the unsent content of a thread's composer. An empty draft is removed from storage. */
export function useThreadDraft(threadId: string): [ThreadContent, UpdateDraft] {
  const { drafts } = useSession();
  const key = `thread/${threadId}`;
  const [draft = EMPTY_DRAFT, setDraft] = useDraft<ThreadContent>(key);

  const updateDraft: UpdateDraft = (getDraft) => {
    const updated = getDraft((drafts.store.getState()[key] as ThreadContent | undefined) ?? EMPTY_DRAFT);
    setDraft(updated.text || updated.attachments.length > 0 ? updated : undefined);
  };

  return [draft, updateDraft];
}
