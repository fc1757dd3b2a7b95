import { createStore, type StoreApi } from 'zustand/vanilla';

export type ImageUpload =
  | { status: 'running'; progress: number; completion: Promise<void>; controller: AbortController }
  | { status: 'failed'; error: unknown }
  | { status: 'complete'; completedAt: number };

/** The uploads since the launch, by image id. They are not saved, because repeating an upload is safe. */
export type ImageUploads = StoreApi<Record<string, ImageUpload | undefined>>;

export function createImageUploads(): ImageUploads {
  return createStore(() => ({}));
}
