import type { ImageClients, ImageConverter, ImageFile } from '../../clients/imageClients';
import type { LocalImage } from '../../entities/images/attachments';
import { detectImageMime, HEADER_BYTE_COUNT, type ImageMime } from '../../entities/images/formats';
import { ImageError } from '../../entities/images/imageError';
import { createId } from '../../entities/ids';

const MAX_EDGE = 2048;
const JPEG_QUALITY = 0.85;
const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

type TypedFile = ImageFile & { mime: ImageMime };

async function convertFile(converter: ImageConverter, source: TypedFile): Promise<TypedFile> {
  const mime = source.mime === 'image/png' ? 'image/png' : 'image/jpeg';
  try {
    // Scaling keeps GPS tags and enlarges small images, so it runs first and only when needed.
    const isOversized = Math.max(source.width, source.height) > MAX_EDGE;
    const scaledUri = isOversized
      ? await converter.scaleDown(source.uri, { mime, maxEdge: MAX_EDGE, quality: 1 })
      : source.uri;
    return { ...(await converter.encode(scaledUri, { mime, maxEdge: MAX_EDGE, quality: JPEG_QUALITY })), mime };
  } catch {
    // Some Android phones cannot decode HEIC. The server converts those files.
    if (source.mime === 'image/heic') return source;
    throw new ImageError('damaged_image');
  }
}

/** Checks, converts and stores a picked file. Rejects with an `ImageError` when the file is not acceptable. */
export async function prepareImage({ converter, files }: ImageClients, picked: ImageFile): Promise<LocalImage> {
  const sourceMime = detectImageMime(await files.readHeader(picked.uri, HEADER_BYTE_COUNT));
  if (!sourceMime) throw new ImageError('unsupported_image');

  const { uri, mime, width, height } = await convertFile(converter, { ...picked, mime: sourceMime });
  if ((await files.getByteCount(uri)) > MAX_IMAGE_BYTES) throw new ImageError('image_too_large');

  const id = createId();
  await files.storeFile(id, uri);
  return { id, mime, width, height };
}
