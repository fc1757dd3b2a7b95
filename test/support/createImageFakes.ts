import type { ImageClients } from '../../src/clients/imageClients';

const FILE_HEADERS: Record<string, string> = {
  jpg: '\xff\xd8\xff\xe0',
  png: '\x89PNG\r\n\x1a\n',
  heic: '\0\0\0\x18ftypheic',
  gif: 'GIF89a',
  webp: 'RIFF\0\0\0\0WEBP',
};

const PICKED_PHOTO = { uri: 'file:///picked.jpg', width: 1600, height: 1200 };

/**
 * The picker returns `PICKED_PHOTO`, a file's content matches the extension in its URI, and every upload succeeds.
 * A test changes one of these with `jest.spyOn(clients.images.uploader, 'upload')`.
 */
export function createImageFakes(): ImageClients {
  const storedUris = new Map<string, string>();
  return {
    picker: { pickFromLibrary: async () => [PICKED_PHOTO], takePhoto: async () => [PICKED_PHOTO] },
    converter: {
      scaleDown: async () => 'file:///scaled',
      encode: async () => ({ uri: 'file:///encoded', width: 1600, height: 1200 }),
    },
    files: {
      readHeader: async (uri) => [...Buffer.from(FILE_HEADERS[uri.split('.').at(-1) ?? ''] ?? '', 'latin1')],
      getByteCount: async () => 400_000,
      storeFile: async (imageId, uri) => void storedUris.set(imageId, uri),
      getStoredUri: async (imageId) => storedUris.get(imageId) ?? `file:///${imageId}`,
      listStoredIds: async () => [...storedUris.keys()],
      deleteStoredFile: async (imageId) => void storedUris.delete(imageId),
    },
    uploader: { upload: async ({ imageId }) => ({ status: 201, body: { id: imageId } }) },
  };
}
