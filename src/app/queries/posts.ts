import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getData } from '../../clients/api';
import type { PostForm } from '../../entities/news/postForm';
import type { Post } from '../../entities/news/posts';
import { type SaveConfirmations, savePost } from '../../usecases/news/savePost';
import { useSession } from '../contexts/SessionContext';
import { useEntity } from '../hooks/useCache';

const DRAFTS_KEY = ['postDrafts'];

type PostResult = { post: Post | undefined; error: Error | null; isFetching: boolean; refetch: () => void };

function getPostKey(postId: string): string[] {
  return ['post', postId];
}

/** Returns the cached post, or else fetches it: a draft, or a post older than the phone's copy of the feed. */
export function usePost(postId: string): PostResult {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const cachedPost = useEntity('posts', postId);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: getPostKey(postId),
    queryFn: () => getData(api.GET('/posts/{post_id}', { params: { path: { post_id: postId } } })),
    enabled: !cachedPost,
    initialData: () => queryClient.getQueryData<Post[]>(DRAFTS_KEY)?.find(({ id }) => id === postId),
  });
  return { post: cachedPost ?? data, error: cachedPost ? null : error, isFetching, refetch: () => void refetch() };
}

export function usePostDrafts() {
  const { api } = useSession();
  return useQuery({ queryKey: DRAFTS_KEY, queryFn: () => getData(api.GET('/post-drafts')) });
}

/** Caches the page of news that precedes the sequence passed to `mutate`. */
export function useLoadOlderPosts() {
  const { api, cache } = useSession();
  return useMutation({
    mutationFn: (before: number) =>
      cache.fetchEntities(async () => ({ posts: await getData(api.GET('/posts', { params: { query: { before } } })) })),
  });
}

export function useSavePost() {
  const session = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ form, ...confirmations }: { form: PostForm } & SaveConfirmations) =>
      savePost(session, form, confirmations),
    onSuccess: (post) => {
      queryClient.setQueryData(getPostKey(post.id), post);
      void queryClient.invalidateQueries({ queryKey: DRAFTS_KEY });
    },
  });
}

export function useDeletePost() {
  const { api, synchronize } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (postId: string) => api.DELETE('/posts/{post_id}', { params: { path: { post_id: postId } } }),
    onSuccess: () => {
      void synchronize();
      void queryClient.invalidateQueries({ queryKey: DRAFTS_KEY });
    },
  });
}
