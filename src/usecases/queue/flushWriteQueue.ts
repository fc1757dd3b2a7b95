import { hasStatus, isTransientError, toApiFailure } from '../../entities/apiError';
import type { QueuedWrite } from '../../entities/writes';
import type { Session } from '../session/session';
import { sendWrite } from './sendWrite';

export const MAX_SERVER_ERROR_COUNT = 5;

/** A failed write holds back the later writes of its thread, which would otherwise overtake it. */
function findNextWrite({ queue }: Session, threadKey: string): QueuedWrite | undefined {
  const write = queue.store.getState().writes.find((item) => item.threadKey === threadKey && item.status !== 'sent');
  return write?.status === 'pending' ? write : undefined;
}

/** The write leaves the queue only after the cache holds its effect, so it is always in at least one of them. */
async function deliverWrite(session: Session, write: QueuedWrite): Promise<void> {
  let needsSync = false;
  await session.cache.fetchEntities(async () => {
    const upserts = await sendWrite(session, write);
    needsSync = !upserts;
    return upserts ?? {};
  });

  if (needsSync) {
    await session.queue.updateWrite(write.writeId, { status: 'sent' });
    void session.synchronize();
  } else {
    await session.queue.removeWrites([write.writeId]);
  }
}

function recordRefusal({ queue }: Session, write: QueuedWrite, error: unknown): Promise<void> {
  if (write.label === null) return queue.removeWrites([write.writeId]);
  return queue.updateWrite(write.writeId, { status: 'failed', failure: toApiFailure(error) });
}

/** An outage is retried without limit. A write on which a working server keeps failing is left to the user. */
async function recordAttempt(session: Session, write: QueuedWrite, error: unknown): Promise<'retry' | 'stop'> {
  if (!isTransientError(error)) return 'stop';
  if (!hasStatus(error, 500) || !session.connection.getState().isOnline) return 'retry';

  const serverErrorCount = write.serverErrorCount + 1;
  await session.queue.updateWrite(write.writeId, { serverErrorCount });
  return serverErrorCount < MAX_SERVER_ERROR_COUNT ? 'retry' : 'stop';
}

async function sendThread(session: Session, threadKey: string, firstWrite: QueuedWrite): Promise<void> {
  let write: QueuedWrite | undefined = firstWrite;
  while (write && !session.isClosed) {
    try {
      await deliverWrite(session, write);
    } catch (error) {
      if ((await recordAttempt(session, write, error)) === 'retry') break;
      await recordRefusal(session, write, error);
    }
    write = findNextWrite(session, threadKey);
  }
  session.activeThreads.delete(threadKey);
}

/** Sends the thread's writes in order. Resolves when none is left, one is refused, or one fails transiently. */
export async function flushThread(session: Session, threadKey: string): Promise<void> {
  const write = findNextWrite(session, threadKey);
  if (write && !session.isClosed && !session.activeThreads.has(threadKey)) {
    session.activeThreads.set(threadKey, sendThread(session, threadKey, write));
  }
  await session.activeThreads.get(threadKey);
}

export async function flushWriteQueue(session: Session): Promise<void> {
  const threadKeys = new Set(session.queue.store.getState().writes.map(({ threadKey }) => threadKey));
  await Promise.all([...threadKeys].map((threadKey) => flushThread(session, threadKey)));
}

/** Whether a write waits for the server or for a sync, as opposed to waiting for the user. */
export function hasWritesInProgress(session: Session): boolean {
  const { writes } = session.queue.store.getState();
  return writes.some(({ status, threadKey }) => status === 'sent' || findNextWrite(session, threadKey) !== undefined);
}
