import CameraIcon from '@material-symbols/svg-400/rounded/photo_camera.svg';
import LibraryIcon from '@material-symbols/svg-400/rounded/photo_library.svg';

import type { AttachmentPicker } from '../../hooks/useAttachmentPicker';
import { ActionSheet } from '../ActionSheet';

type Props = { picker: AttachmentPicker };

export function ImageSourceSheet({ picker }: Props) {
  return (
    <ActionSheet
      visible={picker.isChoosingSource}
      title="Add an image"
      onClose={picker.close}
      actions={[
        { label: 'Choose from library', icon: LibraryIcon, onPress: () => void picker.pick('library') },
        { label: 'Take a photo', icon: CameraIcon, onPress: () => void picker.pick('camera') },
      ]}
    />
  );
}
