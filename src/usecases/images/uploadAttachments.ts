import { type Attachment, isLocalImage, type LocalImage } from '../../entities/images/attachments';
import type { ImageUpload } from '../../repositories/imageUploads';
import type { Session } from '../session/session';
import { transferImage } from './transferImage';

/** The server deletes an upload that stays unattached for two days, so an older one is sent again. */
const UPLOAD_VALIDITY_MS = 24 * 60 * 60 * 1000;

function listRunningCompletions({ uploads }: Session): Promise<void>[] {
  return Object.values(uploads.getState()).flatMap((upload) =>
    upload?.status === 'running' ? [upload.completion] : [],
  );
}

function startUpload(session: Session, image: LocalImage): Promise<void> {
  const setUpload = (upload: ImageUpload): void => session.uploads.setState({ [image.id]: upload });
  const controller = new AbortController();
  const onProgress = (progress: number): void => setUpload({ status: 'running', progress, completion, controller });

  // Uploads run one at a time, because parallel ones make each other stall on a weak connection.
  const completion: Promise<void> = Promise.allSettled(listRunningCompletions(session))
    .then(() => transferImage(session, image, { controller, onProgress }))
    .then(
      () => setUpload({ status: 'complete', completedAt: Date.now() }),
      (error: unknown) => {
        setUpload({ status: 'failed', error });
        throw error;
      },
    );
  onProgress(0);
  return completion;
}

/** Resolves when the server has `attachment`. Joins a running upload and repeats a failed one. */
export async function uploadAttachment(session: Session, attachment: Attachment): Promise<void> {
  if (!isLocalImage(attachment)) return;

  const upload = session.uploads.getState()[attachment.id];
  if (upload?.status === 'complete' && Date.now() - upload.completedAt < UPLOAD_VALIDITY_MS) return;
  await (upload?.status === 'running' ? upload.completion : startUpload(session, attachment));
}

/** Returns the `imageIds` of a request once the server has all `attachments`. Rejects with the first failure. */
export async function uploadAttachments(session: Session, attachments: readonly Attachment[]): Promise<string[]> {
  for (const attachment of attachments) await uploadAttachment(session, attachment);
  return attachments.map(({ id }) => id);
}

export function cancelUpload({ uploads }: Session, imageId: string): void {
  const upload = uploads.getState()[imageId];
  if (upload?.status === 'running') upload.controller.abort();
}

export function cancelAllUploads(session: Session): void {
  Object.keys(session.uploads.getState()).forEach((imageId) => cancelUpload(session, imageId));
}
