import { Fragment, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { formatDayAndTime } from '../../../entities/dates';
import { getErrorMessage } from '../../../entities/errorMessages';
import { formatWeekDates, listUpcomingMenus } from '../../../entities/news/menus';
import type { Post } from '../../../entities/news/posts';
import { BackHeader } from '../../components/BackHeader';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { PostRow } from '../../components/news/PostRow';
import { PostRowDivider } from '../../components/news/PostRowDivider';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useCollection } from '../../hooks/useCache';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/types';
import { usePostDrafts } from '../../queries/posts';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';

/** What editors cannot reach from the feed: the drafts, and the menus published for later weeks. */
export function PostDraftsScreen({ navigation }: ScreenProps<'PostDrafts'>) {
  const now = useNow();
  const drafts = usePostDrafts();
  const menus = listUpcomingMenus(useCollection('posts'), now);
  const refetch = (): void => void drafts.refetch();

  function renderRow(post: Post, index: number): ReactNode {
    return (
      <Fragment key={post.id}>
        {index > 0 && <PostRowDivider />}
        <PostRow
          post={post}
          tagLabel={post.menuWeek ? formatWeekDates(post.menuWeek) : undefined}
          byline={post.published ? 'Published' : `Edited ${formatDayAndTime(post.updatedAt, now)}`}
          onPress={(postId) => navigation.navigate('PostDetail', { postId })}
        />
      </Fragment>
    );
  }

  function renderDrafts(): ReactNode {
    if (drafts.isPending) return <ListSkeleton rowCount={3} avatarSize={0} />;
    if (drafts.isError) {
      const message = getErrorMessage(drafts.error);
      return (
        <ErrorState
          inline
          title="Could not load the drafts"
          message={message}
          onRetry={refetch}
          retrying={drafts.isFetching}
        />
      );
    }
    if (drafts.data.length > 0) return drafts.data.map(renderRow);
    return (
      <EmptyState
        inline
        illustration="news"
        title="No drafts"
        message="A post that you save without publishing waits here."
        action={{ label: 'New post', onPress: () => navigation.navigate('PostEditor') }}
      />
    );
  }

  return (
    <Screen>
      <BackHeader title="Drafts" onBack={navigation.goBack} />
      <ConnectedOfflineBanner />
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl refreshing={drafts.isRefetching} onRefresh={refetch} />}
      >
        {renderDrafts()}
        {menus.length > 0 && (
          <Text role="heading" variant="headline" style={styles.heading}>
            Published menus
          </Text>
        )}
        {menus.map(renderRow)}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  heading: { marginTop: spacing.xl, paddingHorizontal: SCREEN_PADDING },
});
