import type { components } from '../../generated/api';

/** An image that the server stores. */
export type Image = components['schemas']['ImageSchema'];

/** An image whose file the phone stores under `id`. The server's image gets the same id. */
export type LocalImage = { id: string; mime: string; width: number; height: number };

/** A draft or a queued write keeps these in its `attachments` field, which protects their files from deletion. */
export type Attachment = Image | LocalImage;

const FALLBACK_ASPECT_RATIO = 4 / 3;

export function isLocalImage(attachment: Attachment): boolean {
  return !('url' in attachment);
}

/** Returns width divided by height, within `min` and `max`. A HEIC file that the phone cannot decode has no size. */
export function getAspectRatio({ width, height }: Attachment, min = 0, max = Infinity): number {
  const aspectRatio = width > 0 && height > 0 ? width / height : FALLBACK_ASPECT_RATIO;
  return Math.min(max, Math.max(min, aspectRatio));
}

/** Returns the attachments of a draft or a queued write of any kind. */
export function listAttachments(holder: unknown): Attachment[] {
  const hasAttachments = typeof holder === 'object' && holder !== null && 'attachments' in holder;
  return hasAttachments ? (holder.attachments as Attachment[]) : [];
}
