import { useStore } from 'zustand';

import { getErrorMessage } from '../../../entities/errorMessages';
import type { Attachment } from '../../../entities/images/attachments';
import { imageErrorMessages } from '../../../entities/images/errorMessages';
import type { ImageErrorCode } from '../../../entities/images/imageError';
import { useSession } from '../../contexts/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { FieldError } from '../FieldError';
import { NoticeBanner } from '../NoticeBanner';

/** Says why a file was not added. */
export function PickerError({ errorCode, onDismiss }: { errorCode: ImageErrorCode; onDismiss: () => void }) {
  const { permissions } = useSession().clients;
  const settingsAction = { label: 'Open settings', onPress: () => void permissions.openSettings() };
  return (
    <NoticeBanner
      tone="danger"
      title={imageErrorMessages[errorCode]}
      message={errorCode === 'unsupported_image' ? 'Use JPEG, PNG or HEIC.' : undefined}
      actions={errorCode === 'camera_blocked' ? [settingsAction] : []}
      trailingAction={{ label: 'Dismiss', onPress: onDismiss }}
    />
  );
}

/** Says why an upload failed. Offline, an upload only waits. */
export function UploadError({ attachments }: { attachments: readonly Attachment[] }) {
  const isOnline = useIsOnline();
  const failedUpload = useStore(useSession().uploads, (uploads) =>
    attachments.map(({ id }) => uploads[id]).find((upload) => upload?.status === 'failed'),
  );
  return (
    <FieldError
      message={isOnline && failedUpload ? `Upload failed. ${getErrorMessage(failedUpload.error)}` : undefined}
    />
  );
}
