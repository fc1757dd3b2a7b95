import { useStore } from 'zustand';

import type { ImageUpload } from '../../repositories/imageUploads';
import { useSession } from '../contexts/SessionContext';

/** Returns undefined until the upload of `imageId` starts. */
export function useImageUpload(imageId: string): ImageUpload | undefined {
  return useStore(useSession().uploads, (uploads) => uploads[imageId]);
}
