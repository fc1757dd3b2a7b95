import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius, SCREEN_PADDING, spacing } from '../styles/metrics';
import { useTheme } from '../styles/theme';

const PULSE_MS = 800;
const TITLE_WIDTHS = ['52%', '38%', '60%', '45%'] as const;

type SkeletonProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Pulses its blocks and presents them to screen readers as one "Loading" indicator. */
export function Skeleton({ children, style }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

type SkeletonBlockProps = { width?: DimensionValue; height?: number; borderRadius?: number };

export function SkeletonBlock({ width = '100%', height = 14, borderRadius = radius.tag }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.divider }} />;
}

type ListSkeletonProps = { rowCount?: number; avatarSize?: number };

/** Rows of an avatar and two lines. */
export function ListSkeleton({ rowCount = 7, avatarSize = 48 }: ListSkeletonProps) {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={avatarSize} height={avatarSize} borderRadius={radius.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <SkeletonBlock width="80%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 10 },
});
