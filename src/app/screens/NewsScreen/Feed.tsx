import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatRelativeDay, toDayKey } from '../../../entities/dates';
import { findFeedGap, isUnreadPost, listFeedPosts } from '../../../entities/news/posts';
import { getPersonName } from '../../../entities/people';
import { NEWS_THREAD_ID } from '../../../entities/threads/readMarkers';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { PostRow } from '../../components/news/PostRow';
import { PostRowDivider } from '../../components/news/PostRowDivider';
import { useCollection } from '../../hooks/useCache';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useMarkThreadRead, useReadMarker } from '../../hooks/useReadMarker';
import { useLoadOlderPosts } from '../../queries/posts';
import { MenuCard } from './MenuCard';
import { OlderPostsFooter } from './OlderPostsFooter';

type Props = { isEditor: boolean };

/** Opening the feed marks it as read, but its "New" tags stay until the user leaves it. */
function useSequenceBeforeVisit(): number {
  const { readSequence } = useReadMarker(NEWS_THREAD_ID);
  const isFocused = useIsFocused();
  const [sequence, setSequence] = useState(readSequence);
  if (!isFocused && sequence !== readSequence) setSequence(readSequence);
  return sequence;
}

export function Feed({ isEditor }: Props) {
  const navigation = useNavigation();
  const account = useCurrentUser();
  const posts = useCollection('posts');
  const people = useCollection('people');
  const now = useNow();
  const refreshProps = usePullToRefresh();
  const olderPosts = useLoadOlderPosts();
  const sequenceBeforeVisit = useSequenceBeforeVisit();
  const feed = useMemo(() => listFeedPosts(posts), [posts]);
  useMarkThreadRead(NEWS_THREAD_ID, feed[0]?.sequence ?? 0);

  // An edit brings an old post to the cache on its own. It shows once the posts before it are loaded.
  const gap = findFeedGap(feed);
  const shownPosts = useMemo(() => (gap ? feed.slice(0, feed.indexOf(gap) + 1) : feed), [feed, gap]);
  const openPost = useCallback((postId: string) => navigation.navigate('PostDetail', { postId }), [navigation]);

  function loadOlderPosts(): void {
    if (gap && !olderPosts.isPending) olderPosts.mutate(gap.sequence);
  }

  return (
    <FlashList
      {...refreshProps}
      data={shownPosts}
      keyExtractor={({ id }) => id}
      renderItem={({ item: post, index }) => (
        <PostRow
          post={post}
          byline={`${formatRelativeDay(post.publishedAt ?? post.updatedAt, now)} · ${getPersonName(people, post.authorId)}`}
          tagLabel={isUnreadPost(post, account, sequenceBeforeVisit) ? 'New' : undefined}
          featured={index === 0}
          onPress={openPost}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadOlderPosts}
      onEndReachedThreshold={1}
      ItemSeparatorComponent={PostRowDivider}
      // The key resets the selected week and day at midnight.
      ListHeaderComponent={<MenuCard key={toDayKey(now)} now={now} isEditor={isEditor} />}
      ListEmptyComponent={
        <EmptyState inline illustration="news" title="No news yet" message="Posts from the centre will appear here." />
      }
      ListFooterComponent={gap && <OlderPostsFooter error={olderPosts.error} onRetry={loadOlderPosts} />}
      contentContainerStyle={isEditor ? styles.aboveFloatingButton : undefined}
    />
  );
}

const styles = StyleSheet.create({
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
