import type { ImageFiles } from '../../src/clients/imageClients';

const CACHE_NAME_KEY = 'skillyard.imageCacheName';

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Stores files in a Cache Storage cache of this tab, which outlasts a reload. */
export function createTabImageFiles(): ImageFiles {
  const cacheName = sessionStorage.getItem(CACHE_NAME_KEY) ?? crypto.randomUUID();
  sessionStorage.setItem(CACHE_NAME_KEY, cacheName);
  const openCache = (): Promise<Cache> => caches.open(cacheName);

  return {
    readHeader: async (uri, byteCount) => {
      const header = (await readBlob(uri)).slice(0, byteCount);
      return [...new Uint8Array(await header.arrayBuffer())];
    },
    getByteCount: async (uri) => (await readBlob(uri)).size,
    storeFile: async (imageId, uri) => (await openCache()).put(`/${imageId}`, new Response(await readBlob(uri))),
    getStoredUri: async (imageId) => {
      const response = await (await openCache()).match(`/${imageId}`);
      if (!response) throw new Error(`No file is stored for imageId=${imageId}`);
      return URL.createObjectURL(await response.blob());
    },
    listStoredIds: async () => (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    deleteStoredFile: async (imageId) => void (await (await openCache()).delete(`/${imageId}`)),
  };
}
