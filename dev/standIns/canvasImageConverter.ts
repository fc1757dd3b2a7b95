import type { ConversionOptions, ImageConverter, ImageFile } from '../../src/clients/imageClients';
import { detectImageMime, HEADER_BYTE_COUNT } from '../../src/entities/images/formats';
import { readBlob } from './createTabImageFiles';

async function decodeImage(blob: Blob): Promise<ImageBitmap> {
  const header = new Uint8Array(await blob.slice(0, HEADER_BYTE_COUNT).arrayBuffer());
  if (detectImageMime([...header]) !== 'image/heic') return createImageBitmap(blob);

  // Chromium has no HEIC decoder, and this one is 3 MB.
  const { heicTo } = await import('heic-to');
  return heicTo({ blob, type: 'bitmap' });
}

async function encode(uri: string, { mime, maxEdge, quality }: ConversionOptions): Promise<ImageFile> {
  const bitmap = await decodeImage(await readBlob(uri));
  const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: mime, quality })), width, height };
}

export const canvasImageConverter: ImageConverter = {
  scaleDown: async (uri, options) => (await encode(uri, options)).uri,
  encode,
};
