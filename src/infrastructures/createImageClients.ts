import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Image as ImageCompressor } from 'react-native-compressor';
import { type ImagePickerResponse, launchCamera, launchImageLibrary } from 'react-native-image-picker';

import type { ImageClients, ImageConverter, ImageFile, ImagePicker, ImageUploader } from '../clients/imageClients';
import { nativeImageFiles } from './nativeImageFiles';
import { sendImageForm } from './sendImageForm';

/** The picker's `type` is left out, because iOS reports HEIC, WebP and TIFF as JPEG. */
function listPickedFiles({ assets = [], errorCode, errorMessage }: ImagePickerResponse): ImageFile[] {
  if (errorCode) throw new Error(`Image picker failed with errorCode=${errorCode}: ${errorMessage}`);
  return assets.flatMap(({ uri, width = 0, height = 0 }) => (uri ? [{ uri, width, height }] : []));
}

const picker: ImagePicker = {
  pickFromLibrary: async (maxCount) =>
    listPickedFiles(await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount })),
  takePhoto: async () => listPickedFiles(await launchCamera({ mediaType: 'photo' })),
};

const converter: ImageConverter = {
  scaleDown: (uri, { mime, maxEdge, quality }) =>
    ImageCompressor.compress(uri, {
      compressionMethod: 'manual',
      maxWidth: maxEdge,
      maxHeight: maxEdge,
      quality,
      output: mime === 'image/png' ? 'png' : 'jpg',
    }),
  encode: (uri, { mime, maxEdge, quality }) => {
    const format = mime === 'image/png' ? 'PNG' : 'JPEG';
    const percentQuality = Math.round(quality * 100);
    return ImageResizer.createResizedImage(uri, maxEdge, maxEdge, format, percentQuality, 0, null, false, {
      onlyScaleDown: true,
    });
  },
};

const uploader: ImageUploader = {
  upload: (request) => {
    const form = new FormData();
    form.append('id', request.imageId);
    // React Native streams a part with `uri` from disk. The browser's FormData type does not declare that form.
    form.append('file', { uri: request.uri, type: request.mime, name: request.imageId } as unknown as Blob);
    return sendImageForm(form, request);
  },
};

export function createImageClients(): ImageClients {
  return { picker, converter, files: nativeImageFiles, uploader };
}
