import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { formatDayAndTime } from '../../../entities/dates';
import { listUnreadPosts, type Post } from '../../../entities/news/posts';
import { NEWS_THREAD_ID } from '../../../entities/threads/readMarkers';
import { BackHeader } from '../../components/BackHeader';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { PostArticle } from '../../components/news/PostArticle';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useMarkThreadRead } from '../../hooks/useReadMarker';
import { useSnapshot } from '../../hooks/useSnapshot';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';
import { EditorActions } from './EditorActions';

type Props = { post: Post };

export function PostDetail({ post }: Props) {
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  // The marker is one position, so it must not pass an older post that is still unread.
  const hasOlderUnreadPost = listUnreadPosts(snapshot).some(({ sequence }) => sequence < post.sequence);
  useMarkThreadRead(NEWS_THREAD_ID, post.type === 'news' && !hasOlderUnreadPost ? post.sequence : 0);

  const dateText = post.publishedAt
    ? `Published ${formatDayAndTime(post.publishedAt, snapshot.now)}`
    : `Edited ${formatDayAndTime(post.updatedAt, snapshot.now)}`;

  return (
    <>
      <BackHeader
        onBack={navigation.goBack}
        actions={snapshot.account.role === 'editor' && <EditorActions post={post} />}
      />
      <ConnectedOfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        {!post.published && <NoticeBanner tone="warning" title="Draft" message="Only editors can see this." />}
        <PostArticle post={post} images={post.images} dateText={dateText} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xs, paddingBottom: spacing.xxxl },
});
