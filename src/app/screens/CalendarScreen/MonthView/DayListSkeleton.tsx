import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { radius, spacing } from '../../../styles/metrics';

const TITLE_WIDTHS = ['55%', '70%', '45%'] as const;

export function DayListSkeleton() {
  return (
    <Skeleton style={styles.list}>
      <SkeletonBlock height={84} borderRadius={radius.card} />
      {TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={styles.row}>
          <SkeletonBlock width={44} />
          <SkeletonBlock width={4} height={44} />
          <View style={styles.lines}>
            <SkeletonBlock width={titleWidth} />
            <SkeletonBlock width="85%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  lines: { flex: 1, gap: spacing.md },
});
