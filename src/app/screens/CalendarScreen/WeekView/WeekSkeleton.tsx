import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { radius, spacing } from '../../../styles/metrics';
import { GUTTER_WIDTH } from './gridMetrics';

const BLOCK_HEIGHTS_BY_DAY = [
  [120, 90, 150],
  [90, 60, 120],
  [180, 90],
  [150, 120, 60],
  [120, 60],
];

export function WeekSkeleton() {
  return (
    <Skeleton style={styles.week}>
      {BLOCK_HEIGHTS_BY_DAY.map((blockHeights, dayIndex) => (
        <View key={dayIndex} style={styles.day}>
          {blockHeights.map((height) => (
            <SkeletonBlock key={height} height={height} borderRadius={radius.tag} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  week: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    overflow: 'hidden',
    paddingLeft: GUTTER_WIDTH,
    paddingRight: spacing.xs,
    paddingTop: spacing.lg,
  },
  day: { flex: 1, gap: spacing.xxxl },
});
