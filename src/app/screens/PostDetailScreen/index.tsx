import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isTransientError } from '../../../entities/apiError';
import { getErrorMessage } from '../../../entities/errorMessages';
import { BackHeader } from '../../components/BackHeader';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { UnavailableState } from '../../components/UnavailableState';
import type { ScreenProps } from '../../navigation/types';
import { usePost } from '../../queries/posts';
import { radius, SCREEN_PADDING, spacing } from '../../styles/metrics';
import { PostDetail } from './PostDetail';

export function PostDetailScreen({ navigation, route }: ScreenProps<'PostDetail'>) {
  const { post, error, isFetching, refetch } = usePost(route.params.postId);
  const isRemoved = error !== null && !isTransientError(error);

  function renderPlaceholder(): ReactNode {
    if (isRemoved) return <UnavailableState reason="removed" onBack={navigation.goBack} />;
    if (error) {
      const message = getErrorMessage(error);
      return <ErrorState title="Could not load the post" message={message} onRetry={refetch} retrying={isFetching} />;
    }
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={210} borderRadius={radius.card} />
        <SkeletonBlock width="80%" height={24} />
        <SkeletonBlock width="40%" />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </Skeleton>
    );
  }

  return (
    <Screen>
      {post && !isRemoved ? (
        <PostDetail post={post} />
      ) : (
        <>
          <BackHeader onBack={navigation.goBack} />
          {renderPlaceholder()}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: SCREEN_PADDING },
});
