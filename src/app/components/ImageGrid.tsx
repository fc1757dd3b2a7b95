import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { type Attachment, getAspectRatio, isLocalImage } from '../../entities/images/attachments';
import { radius, spacing } from '../styles/metrics';
import { AttachmentImage } from './AttachmentImage';
import { ImageViewer } from './ImageViewer';
import { Touchable } from './Touchable';
import { UploadProgress } from './UploadProgress';

type Props = {
  images: readonly Attachment[];
  /** Omit to fill the parent. */
  width?: number;
  borderRadius?: number;
  /** An image that is taller than this is cropped. */
  minAspectRatio?: number;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

const MAX_ASPECT_RATIO = 2;

/** Returns rows of two. With an odd count, the first image has a row of its own. */
function splitIntoRows(images: readonly Attachment[]): Attachment[][] {
  const offset = images.length % 2;
  return Array.from({ length: Math.ceil(images.length / 2) }, (_, rowIndex) =>
    images.slice(Math.max(0, rowIndex * 2 - offset), rowIndex * 2 + 2 - offset),
  );
}

/** Thumbnails that open the full-screen viewer. Renders nothing without images. Give it a `key` in a recycled row. */
export function ImageGrid({
  images,
  width,
  borderRadius = radius.control,
  minAspectRatio = 0.75,
  onLongPress,
  style,
}: Props) {
  const [openImageId, setOpenImageId] = useState<string | null>(null);
  if (images.length === 0) return null;

  const getTileAspectRatio = (image: Attachment): number => getAspectRatio(image, minAspectRatio, MAX_ASPECT_RATIO);

  return (
    <View style={[styles.grid, { width }, style]}>
      {splitIntoRows(images).map((row, rowIndex) => {
        const rowAspectRatio = row.reduce((sum, image) => sum + getTileAspectRatio(image), 0);
        return (
          <View key={rowIndex} style={[styles.row, { aspectRatio: rowAspectRatio }]}>
            {row.map((image) => (
              <Touchable
                key={image.id}
                aria-label={images.length > 1 ? `Image ${images.indexOf(image) + 1} of ${images.length}` : 'Image'}
                onPress={() => setOpenImageId(image.id)}
                onLongPress={onLongPress}
                style={{ flex: row.length > 1 ? getTileAspectRatio(image) : 1, borderRadius }}
              >
                <AttachmentImage image={image} style={styles.image}>
                  {isLocalImage(image) && <UploadProgress imageId={image.id} />}
                </AttachmentImage>
              </Touchable>
            ))}
          </View>
        );
      })}
      <ImageViewer images={images} imageId={openImageId} onClose={() => setOpenImageId(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { maxWidth: '100%', gap: spacing.xs },
  row: { width: '100%', flexDirection: 'row', gap: spacing.xs },
  image: { flex: 1 },
});
