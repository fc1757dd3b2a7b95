import type { LocalImage } from '../../entities/images/attachments';
import { uploadAttachment } from '../images/uploadAttachments';
import type { Session } from '../session/session';

/** Replaces the user's photo, or removes it when `photo` is null. Resolves once the cache has the change. */
export async function saveProfilePhoto(session: Session, photo: LocalImage | null): Promise<void> {
  if (photo) {
    await uploadAttachment(session, photo);
    await session.api.PUT('/profile/photo', { body: { imageId: photo.id } });
  } else {
    await session.api.DELETE('/profile/photo');
  }
  await session.synchronize();
}
