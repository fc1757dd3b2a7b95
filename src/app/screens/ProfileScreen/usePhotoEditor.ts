import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { LocalImage } from '../../../entities/images/attachments';
import type { ImageErrorCode } from '../../../entities/images/imageError';
import { saveProfilePhoto } from '../../../usecases/account/saveProfilePhoto';
import { type ImageSource, pickImages } from '../../../usecases/images/pickImages';
import { useSession } from '../../contexts/SessionContext';

type PhotoEditor = {
  isSaving: boolean;
  /** Why the phone refused the chosen file. */
  pickerErrorCode: ImageErrorCode | undefined;
  saveError: Error | null;
  choosePhoto(source: ImageSource): void;
  removePhoto(): void;
  retrySave(): void;
  dismissError(): void;
};

export function usePhotoEditor(): PhotoEditor {
  const session = useSession();
  const [pickerErrorCode, setPickerErrorCode] = useState<ImageErrorCode>();
  const save = useMutation({ mutationFn: (photo: LocalImage | null) => saveProfilePhoto(session, photo) });
  const picker = useMutation({
    mutationFn: (source: ImageSource) => pickImages(session.clients, source, 1),
    onSuccess: ({ images: [photo], errorCode }) => (photo ? save.mutate(photo) : setPickerErrorCode(errorCode)),
  });

  function dismissError(): void {
    setPickerErrorCode(undefined);
    save.reset();
  }

  return {
    isSaving: picker.isPending || save.isPending,
    pickerErrorCode,
    saveError: save.error,
    choosePhoto: (source) => {
      dismissError();
      picker.mutate(source);
    },
    removePhoto: () => {
      dismissError();
      save.mutate(null);
    },
    retrySave: () => save.mutate(save.variables ?? null),
    dismissError,
  };
}
