import PreviousIcon from '@material-symbols/svg-400/rounded/chevron_left.svg';
import NextIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import CloseIcon from '@material-symbols/svg-400/rounded/close.svg';
import { useCallback, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { type Attachment, getAspectRatio } from '../../../entities/images/attachments';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { AttachmentImage } from '../AttachmentImage';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

type Props = { images: readonly Attachment[]; initialIndex: number; onClose: () => void };

const DISMISS_DISTANCE = 120;

/** Pinch or double-tap to zoom, swipe sideways for the next image, and pull up or down to close. */
export function ImageGallery({ images, initialIndex, onClose }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);

  const renderImage = useCallback(
    (image: Attachment) => (
      <AttachmentImage image={image} fullSize style={fitContainer(getAspectRatio(image), { width, height })} />
    ),
    [width, height],
  );

  function closeAfterPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    if (released && Math.abs(translateY) > DISMISS_DISTANCE) scheduleOnRN(onClose);
  }

  return (
    <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.backdrop}>
      <View style={styles.gallery}>
        <Gallery
          ref={gallery}
          data={[...images]}
          keyExtractor={({ id }) => id}
          renderItem={renderImage}
          initialIndex={initialIndex}
          windowSize={3}
          gap={spacing.lg}
          tapOnEdgeToItem={false}
          onIndexChange={setIndex}
          onVerticalPull={closeAfterPull}
        />
      </View>
      <View style={[styles.closeButton, { top: insets.top + spacing.xs }]}>
        <IconButton icon={CloseIcon} label="Close" variant="neutral" onPress={onClose} />
      </View>
      {images.length > 1 && (
        <View style={[styles.pager, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            icon={PreviousIcon}
            label="Previous image"
            disabled={index === 0}
            onPress={() => gallery.current?.setIndex(index - 1)}
          />
          <Text variant="secondary" weight="semibold" aria-live="polite" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {index + 1} of {images.length}
          </Text>
          <IconButton
            icon={NextIcon}
            label="Next image"
            disabled={index === images.length - 1}
            onPress={() => gallery.current?.setIndex(index + 1)}
          />
        </View>
      )}
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backgroundGrouped },
  gallery: { flex: 1, zIndex: 0 },
  closeButton: { position: 'absolute', left: spacing.md },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
}));
