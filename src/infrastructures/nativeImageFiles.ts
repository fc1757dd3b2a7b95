import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { ImageFiles } from '../clients/imageClients';
import { createId } from '../entities/ids';

const { fs } = BlobUtil;

/** iOS moves the app's directories on an update, so absolute paths are never stored. */
function getStorageDirectory(): string {
  return `${fs.dirs.DocumentDir}/attachments`;
}

function getStoredPath(imageId: string): string {
  return `${getStorageDirectory()}/${imageId}`;
}

async function createStorageDirectory(): Promise<void> {
  await fs.mkdir(getStorageDirectory());
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(getStorageDirectory());
}

function toPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export const nativeImageFiles: ImageFiles = {
  readHeader: async (uri, byteCount) => {
    const headerPath = `${fs.dirs.CacheDir}/${createId()}`;
    await fs.slice(toPath(uri), headerPath, 0, byteCount);
    // The encoding "ascii" reads the bytes as an array of numbers.
    const header: number[] = await fs.readFile(headerPath, 'ascii');
    await fs.unlink(headerPath);
    return header;
  },
  getByteCount: async (uri) => Number((await fs.stat(toPath(uri))).size),
  storeFile: async (imageId, uri) => {
    if (!(await fs.exists(getStorageDirectory()))) await createStorageDirectory();
    await fs.mv(toPath(uri), getStoredPath(imageId));
  },
  getStoredUri: async (imageId) => {
    const path = getStoredPath(imageId);
    if (!(await fs.exists(path))) throw new Error(`No file is stored for imageId=${imageId}`);
    return `file://${path}`;
  },
  listStoredIds: async () => ((await fs.exists(getStorageDirectory())) ? fs.ls(getStorageDirectory()) : []),
  deleteStoredFile: (imageId) => fs.unlink(getStoredPath(imageId)),
};
