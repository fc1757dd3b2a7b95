import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Attachment, LocalImage } from '../../entities/images/attachments';
import type { ImageErrorCode } from '../../entities/images/imageError';
import { type ImageSource, pickImages } from '../../usecases/images/pickImages';
import { cancelUpload, uploadAttachment } from '../../usecases/images/uploadAttachments';
import { useSession } from '../contexts/SessionContext';
import { useIsOnline } from './useIsOnline';

const DEFAULT_MAX_COUNT = 6;

type Options<Item> = {
  attachments: readonly Item[];
  onChange: (attachments: (Item | LocalImage)[]) => void;
  maxCount?: number;
};

export type AttachmentPicker = {
  attachments: readonly Attachment[];
  /** True from the choice of a source until the chosen files are converted. */
  isPreparing: boolean;
  isFull: boolean;
  isChoosingSource: boolean;
  errorCode: ImageErrorCode | undefined;
  /** Asks for the source, library or camera. */
  open(): void;
  close(): void;
  pick(source: ImageSource): Promise<void>;
  retry(attachment: Attachment): void;
  remove(attachment: Attachment): void;
  cancelUploads(): void;
  dismissError(): void;
};

/** Edits `attachments`, which the caller stores, and uploads them ahead of sending. `AttachmentStrip` is its view. */
export function useAttachmentPicker<Item extends Attachment = LocalImage>(options: Options<Item>): AttachmentPicker {
  const { attachments, onChange, maxCount = DEFAULT_MAX_COUNT } = options;
  const session = useSession();
  const isOnline = useIsOnline();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [isPreparing, setIsPreparing] = useState(false);
  const [errorCode, setErrorCode] = useState<ImageErrorCode>();
  const isFull = attachments.length >= maxCount;

  // The user can go on typing while files are converted.
  const latestOptions = useRef(options);
  useLayoutEffect(() => {
    latestOptions.current = options;
  });

  const attachmentIds = attachments.map(({ id }) => id).join();
  useEffect(() => {
    // A failure shows on the thumbnail.
    if (isOnline)
      void Promise.allSettled(latestOptions.current.attachments.map((item) => uploadAttachment(session, item)));
  }, [session, isOnline, attachmentIds]);

  async function pick(source: ImageSource): Promise<void> {
    setErrorCode(undefined);
    setIsPreparing(true);
    const result = await pickImages(session.clients, source, maxCount - attachments.length);
    const latest = latestOptions.current;
    if (result.images.length > 0) latest.onChange([...latest.attachments, ...result.images]);
    setErrorCode(result.errorCode);
    setIsPreparing(false);
  }

  return {
    attachments,
    isPreparing,
    isFull,
    isChoosingSource,
    errorCode,
    open: () => {
      if (isPreparing) return;
      if (isFull) return setErrorCode('too_many_images');
      Keyboard.dismiss();
      setIsChoosingSource(true);
    },
    close: () => setIsChoosingSource(false),
    pick,
    retry: (attachment) => void Promise.allSettled([uploadAttachment(session, attachment)]),
    remove: (attachment) => {
      cancelUpload(session, attachment.id);
      setErrorCode(undefined);
      onChange(attachments.filter(({ id }) => id !== attachment.id));
    },
    cancelUploads: () => attachments.forEach(({ id }) => cancelUpload(session, id)),
    dismissError: () => setErrorCode(undefined),
  };
}
