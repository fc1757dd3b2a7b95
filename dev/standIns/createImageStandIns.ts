import type { ImageClients, ImageFile, ImageUploader } from '../../src/clients/imageClients';
import { sendImageForm } from '../../src/infrastructures/sendImageForm';
import { canvasImageConverter } from './canvasImageConverter';
import { createTabImageFiles, readBlob } from './createTabImageFiles';
import type { DeviceStore } from './device';

/** Opens the browser's file chooser. It reports no size, like a picker that cannot read one. */
function chooseFiles(isMultiple: boolean): Promise<ImageFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: isMultiple });
  return new Promise((resolve) => {
    const resolveFiles = (): void =>
      resolve(Array.from(input.files ?? [], (file) => ({ uri: URL.createObjectURL(file), width: 0, height: 0 })));
    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    input.click();
  });
}

function createUploader(device: DeviceStore): ImageUploader {
  return {
    upload: async (request) => {
      const form = new FormData();
      form.append('id', request.imageId);
      form.append('file', await readBlob(request.uri), request.imageId);
      if (!device.getState().isOnline) throw new TypeError('Network request failed: device is offline');
      return sendImageForm(form, request);
    },
  };
}

export function createImageStandIns(device: DeviceStore): ImageClients {
  return {
    picker: { pickFromLibrary: (maxCount) => chooseFiles(maxCount > 1), takePhoto: () => chooseFiles(false) },
    converter: canvasImageConverter,
    files: createTabImageFiles(),
    uploader: createUploader(device),
  };
}
