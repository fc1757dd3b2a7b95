import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useImageUpload } from '../hooks/useImageUpload';
import { createThemedStyles, useTheme } from '../styles/theme';

type Props = { imageId: string };

const SIZE = 32;
const CENTER = SIZE / 2;
const RADIUS = 13;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MIN_VISIBLE_PROGRESS = 0.04;

/** Covers an image with a progress ring while it uploads, and renders nothing otherwise. */
export function UploadProgress({ imageId }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const upload = useImageUpload(imageId);
  if (upload?.status !== 'running') return null;

  const ringProps = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', stroke: colors.onBadge, strokeWidth: 3 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(upload.progress * 100)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...ringProps} strokeOpacity={0.35} />
        <Circle
          {...ringProps}
          strokeLinecap="round"
          strokeDasharray={[Math.max(upload.progress, MIN_VISIBLE_PROGRESS) * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}));
