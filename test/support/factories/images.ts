import { createId } from '../../../src/entities/ids';
import type { Image, LocalImage } from '../../../src/entities/images/attachments';

export function buildLocalImage(fields: Partial<LocalImage> = {}): LocalImage {
  return { id: createId(), mime: 'image/jpeg', width: 1600, height: 1200, ...fields };
}

export function buildImage(fields: Partial<Image> = {}): Image {
  const id = fields.id ?? createId();
  return {
    id,
    ownerId: null,
    url: `https://skillyard.example/images/${id}/full`,
    thumbnailUrl: `https://skillyard.example/images/${id}/thumbnail`,
    mime: 'image/jpeg',
    width: 1600,
    height: 1200,
    bytes: 400_000,
    ...fields,
  };
}
