import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import type { AttachmentPicker } from '../../hooks/useAttachmentPicker';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Spinner } from '../Spinner';
import { AttachmentTile, TILE_SIZE } from './AttachmentTile';
import { ImageSourceSheet } from './ImageSourceSheet';
import { PickerError, UploadError } from './StripErrors';

type Props = { picker: AttachmentPicker; style?: StyleProp<ViewStyle> };

/** The view of `useAttachmentPicker`. It has no height while empty, but stays mounted for its sheet. */
export function AttachmentStrip({ picker, style }: Props) {
  const styles = useStyles();
  const { attachments, isPreparing, errorCode } = picker;
  const hasTiles = attachments.length > 0 || isPreparing;

  return (
    <>
      {(hasTiles || errorCode) && (
        <View style={[styles.strip, style]}>
          {hasTiles && (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.tiles}
            >
              {attachments.map((attachment, index) => (
                <AttachmentTile
                  key={attachment.id}
                  attachment={attachment}
                  position={index + 1}
                  onRetry={() => picker.retry(attachment)}
                  onRemove={() => picker.remove(attachment)}
                />
              ))}
              {isPreparing && (
                <View style={styles.placeholder}>
                  <Spinner />
                </View>
              )}
            </ScrollView>
          )}
          <UploadError attachments={attachments} />
          {errorCode && <PickerError errorCode={errorCode} onDismiss={picker.dismissError} />}
        </View>
      )}
      <ImageSourceSheet picker={picker} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { gap: spacing.sm },
  tiles: { alignItems: 'flex-end', gap: spacing.xs },
  placeholder: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    marginTop: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
}));
