import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Attachment } from '../../../entities/images/attachments';
import { ThemeProvider } from '../../styles/ThemeProvider';
import { ImageGallery } from './ImageGallery';

type Props = {
  images: readonly Attachment[];
  /** The image to open, or null while the viewer is closed. */
  imageId: string | null;
  onClose: () => void;
};

/** The full-screen viewer. */
export function ImageViewer({ images, imageId, onClose }: Props) {
  const isMotionReduced = useReducedMotion();
  const initialIndex = images.findIndex(({ id }) => id === imageId);
  if (initialIndex < 0) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label="Image viewer"
      onRequestClose={() => onClose()}
    >
      <ThemeProvider colorScheme="dark">
        <ImageGallery images={images} initialIndex={initialIndex} onClose={onClose} />
      </ThemeProvider>
    </Modal>
  );
}
