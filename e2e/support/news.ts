import { randomUUID } from 'node:crypto';

import type { PostContent } from '../../src/entities/news/postForm';
import type { Post } from '../../src/entities/news/posts';
import { getData } from './api';
import type { TestUser } from './users';

/** Creates a post over the API. It is published news unless `content` says otherwise. */
export function savePost(editor: TestUser, content: Partial<PostContent>): Promise<Post> {
  const body = { type: 'news', title: 'Job fair', published: true, ...content } as const;
  return getData(editor.api.PUT('/posts/{post_id}', { params: { path: { post_id: randomUUID() } }, body }));
}
