import { getData } from '../../clients/api';
import { logError } from '../../entities/logError';
import { getReadMarker, type ReadMarkerWrite } from '../../entities/threads/readMarkers';
import { enqueueWrite } from '../queue/enqueueWrite';
import type { WriteSender } from '../queue/writeSender';
import { getSnapshot, type Session } from '../session/session';

async function enqueueChanges(session: Session, threadKey: string, write: ReadMarkerWrite): Promise<void> {
  await enqueueWrite(session, write, { threadKey, label: null, replacesQueued: true }).catch(logError);
}

/** Marks the items up to `readSequence` as read. Does nothing when they already are. */
export async function markThreadRead(session: Session, threadId: string, readSequence: number): Promise<void> {
  if (readSequence <= getReadMarker(getSnapshot(session), threadId).readSequence) return;
  await enqueueChanges(session, `read/${threadId}`, { kind: 'updateReadMarker', threadId, changes: { readSequence } });
}

export async function setThreadMuted(session: Session, threadId: string, muted: boolean): Promise<void> {
  await enqueueChanges(session, `mute/${threadId}`, { kind: 'updateReadMarker', threadId, changes: { muted } });
}

/** Returns no entity: responses to the two thread keys can cross, so only the sync says which marker is the latest. */
export const sendReadMarker: WriteSender<ReadMarkerWrite> = async ({ api }, { threadId, changes }) => {
  await getData(api.PATCH('/read-markers/{thread_id}', { params: { path: { thread_id: threadId } }, body: changes }));
};
