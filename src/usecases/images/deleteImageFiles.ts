import type { ImageFiles } from '../../clients/imageClients';
import { listAttachments } from '../../entities/images/attachments';
import type { Session } from '../session/session';

export async function deleteImageFiles(files: ImageFiles, keptIds: readonly string[] = []): Promise<void> {
  const deletedIds = (await files.listStoredIds()).filter((imageId) => !keptIds.includes(imageId));
  await Promise.all(deletedIds.map((imageId) => files.deleteStoredFile(imageId)));
}

/** Deletes the files that no draft and no queued write names. Runs when a session starts, before a picker can. */
export function deleteUnusedImageFiles({ clients, drafts, queue }: Session): Promise<void> {
  const holders = [...Object.values(drafts.store.getState()), ...queue.store.getState().writes];
  const usedIds = holders.flatMap(listAttachments).map(({ id }) => id);
  return deleteImageFiles(clients.images.files, usedIds);
}
