import CloseIcon from '@material-symbols/svg-400/rounded/close.svg';
import RetryIcon from '@material-symbols/svg-400/rounded/refresh.svg';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../../entities/images/attachments';
import { useImageUpload } from '../../hooks/useImageUpload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AttachmentImage } from '../AttachmentImage';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { UploadProgress } from '../UploadProgress';

type Props = { attachment: Attachment; position: number; onRetry: () => void; onRemove: () => void };

export const TILE_SIZE = 80;

const REMOVE_HIT_SLOP = { left: 16, bottom: 16 };

export function AttachmentTile({ attachment, position, onRetry, onRemove }: Props) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const hasFailed = useImageUpload(attachment.id)?.status === 'failed' && isOnline;

  return (
    <View style={styles.tile}>
      <AttachmentImage image={attachment} style={styles.image}>
        <UploadProgress imageId={attachment.id} />
        {hasFailed && (
          <Touchable
            aria-label={`Retry image ${position}`}
            onPress={onRetry}
            style={[StyleSheet.absoluteFill, styles.retry]}
          >
            <Icon source={RetryIcon} size={30} color="onBadge" />
          </Touchable>
        )}
      </AttachmentImage>
      <Touchable
        aria-label={`Remove image ${position}`}
        hitSlop={REMOVE_HIT_SLOP}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={styles.removeDisc}>
          <Icon source={CloseIcon} size={16} color="background" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { paddingTop: spacing.sm, paddingRight: spacing.sm },
  image: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.control },
  retry: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  remove: { position: 'absolute', top: 0, right: 0, padding: 3, borderRadius: radius.pill },
  removeDisc: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));
