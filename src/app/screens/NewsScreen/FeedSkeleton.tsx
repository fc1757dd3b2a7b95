import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radius, spacing } from '../../styles/metrics';

export function FeedSkeleton() {
  return (
    <Skeleton style={styles.feed}>
      <SkeletonBlock height={200} borderRadius={radius.card} />
      <View style={styles.post}>
        <SkeletonBlock height={196} borderRadius={radius.card} />
        <SkeletonBlock width="35%" height={12} />
        <SkeletonBlock width="75%" height={18} />
        <SkeletonBlock height={12} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  feed: { flexShrink: 1, overflow: 'hidden', gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  post: { gap: spacing.md, paddingHorizontal: spacing.xs },
});
