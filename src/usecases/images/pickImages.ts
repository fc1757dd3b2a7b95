import type { Clients } from '../../clients/clients';
import type { ImageFile } from '../../clients/imageClients';
import type { LocalImage } from '../../entities/images/attachments';
import { ImageError, type ImageErrorCode } from '../../entities/images/imageError';
import { prepareImage } from './prepareImage';

export type ImageSource = 'library' | 'camera';

/** `errorCode` says why a file was left out of `images`. */
type PickResult = { images: LocalImage[]; errorCode?: ImageErrorCode };

function getErrorCode(error: unknown): ImageErrorCode {
  return error instanceof ImageError ? error.code : 'picker_failed';
}

async function pickFiles(
  { images, permissions }: Clients,
  source: ImageSource,
  maxCount: number,
): Promise<ImageFile[]> {
  if (source === 'library') return images.picker.pickFromLibrary(maxCount);
  if ((await permissions.request('camera')) !== 'granted') throw new ImageError('camera_blocked');
  return images.picker.takePhoto();
}

/** Lets the user choose up to `maxCount` images and prepares them. One bad file does not lose the others. */
export async function pickImages(clients: Clients, source: ImageSource, maxCount: number): Promise<PickResult> {
  let files: ImageFile[];
  try {
    files = await pickFiles(clients, source, maxCount);
  } catch (error) {
    return { images: [], errorCode: getErrorCode(error) };
  }

  // The picker of older Android versions ignores `maxCount`.
  const result: PickResult = { images: [], errorCode: files.length > maxCount ? 'too_many_images' : undefined };
  // One at a time, because a decoded photo takes 50 MB of memory or more.
  for (const file of files.slice(0, maxCount)) {
    try {
      result.images.push(await prepareImage(clients.images, file));
    } catch (error) {
      result.errorCode = getErrorCode(error);
    }
  }
  return result;
}
