import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getExcerpt, type Post } from '../../../entities/news/posts';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radius, SCREEN_PADDING, spacing } from '../../styles/metrics';
import { AttachmentImage } from '../AttachmentImage';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = {
  post: Post;
  /** The line above the title, such as the date and the author. */
  byline: string;
  tagLabel?: string;
  /** Shows the cover across the full width instead of beside the text. */
  featured?: boolean;
  onPress: (postId: string) => void;
};

export const COVER_ASPECT_RATIO = 16 / 9;

export const PostRow = memo(function PostRow({ post, byline, tagLabel, featured = false, onPress }: Props) {
  const isLargeText = useIsLargeText();
  const isStacked = featured || isLargeText;
  const [cover] = post.images;
  const excerpt = getExcerpt(post.body || post.menuDays.join(' '));

  return (
    <Touchable onPress={() => onPress(post.id)} style={[styles.row, !isStacked && styles.sideBySide]}>
      {cover && <AttachmentImage image={cover} style={isStacked ? styles.wideCover : styles.smallCover} />}
      <View style={[styles.texts, !isStacked && styles.fill]}>
        <View style={styles.byline}>
          {!!tagLabel && <Tag label={tagLabel} tone="info" />}
          <Text variant="caption" color="textSecondary" numberOfLines={isLargeText ? 2 : 1} style={styles.fill}>
            {byline}
          </Text>
        </View>
        <Text variant="headline" numberOfLines={3}>
          {post.title}
        </Text>
        {!!excerpt && (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.lg },
  sideBySide: { flexDirection: 'row-reverse' },
  wideCover: { width: '100%', aspectRatio: COVER_ASPECT_RATIO, borderRadius: radius.card },
  smallCover: { width: 88, height: 88, borderRadius: radius.control },
  texts: { gap: spacing.xs },
  fill: { flex: 1 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
