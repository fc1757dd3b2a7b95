import { ApiError } from '../../entities/apiError';
import type { QueuedWrite, QueueFields, Write } from '../../entities/writes';
import type { Session } from '../session/session';
import { flushThread } from './flushWriteQueue';

export type EnqueueOptions = Pick<QueueFields, 'threadKey' | 'label'> & {
  /** Drops the thread's earlier unsent writes, for a write that makes them obsolete. */
  replacesQueued?: boolean;
};

export type WriteOutcome = { status: 'sent' } | { status: 'queued' } | { status: 'refused'; error: ApiError };

/** Resolves when `write` is stored, and sends it in the background. Rejects when it cannot be stored. */
export async function enqueueWrite(session: Session, write: Write, options: EnqueueOptions): Promise<QueuedWrite> {
  const { queue } = session;
  const queuedWrite = await queue.addWrite(write, options);
  if (options.replacesQueued) {
    const replacedWrites = queue.store
      .getState()
      .writes.filter(
        ({ threadKey, sequence, status }) =>
          threadKey === options.threadKey && sequence < queuedWrite.sequence && status !== 'sent',
      );
    await queue.removeWrites(replacedWrites.map(({ writeId }) => writeId));
  }
  void flushThread(session, options.threadKey);
  return queuedWrite;
}

/** Enqueues `write` and waits for its first outcome. A refused write is removed, because the caller reports it. */
export async function submitWrite(session: Session, write: Write, options: EnqueueOptions): Promise<WriteOutcome> {
  const { writeId } = await enqueueWrite(session, write, options);
  if (!session.connection.getState().isOnline) return { status: 'queued' };

  await session.activeThreads.get(options.threadKey);
  const queuedWrite = session.queue.getWrite(writeId);
  if (queuedWrite?.status === 'pending') return { status: 'queued' };
  if (queuedWrite?.failure) {
    await discardWrite(session, queuedWrite);
    return { status: 'refused', error: new ApiError(queuedWrite.failure) };
  }
  if (queuedWrite) await session.synchronize();
  return { status: 'sent' };
}

export async function retryWrite(session: Session, { writeId, threadKey }: QueuedWrite): Promise<void> {
  await session.queue.updateWrite(writeId, { status: 'pending', failure: null, serverErrorCount: 0 });
  void flushThread(session, threadKey);
}

export async function discardWrite(session: Session, { writeId, threadKey }: QueuedWrite): Promise<void> {
  await session.queue.removeWrites([writeId]);
  void flushThread(session, threadKey);
}
