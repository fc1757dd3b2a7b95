import { getData } from '../../clients/api';
import { type PostForm, toPostContent } from '../../entities/news/postForm';
import type { Post } from '../../entities/news/posts';
import { uploadAttachments } from '../images/uploadAttachments';
import type { Session } from '../session/session';

/** What the editor has agreed to after a `menu_exists` or a `post_changed` refusal. */
export type SaveConfirmations = { replaceMenu?: boolean; overwrite?: boolean };

/** Saves online, never through the queue: a post must not be published at an unknown later time. */
export async function savePost(
  session: Session,
  form: PostForm,
  { replaceMenu = false, overwrite = false }: SaveConfirmations = {},
): Promise<Post> {
  await uploadAttachments(session, form.attachments);
  const body = { ...toPostContent(form), baseRevision: overwrite ? null : form.baseRevision, replaceMenu };
  const post = await getData(session.api.PUT('/posts/{post_id}', { params: { path: { post_id: form.id } }, body }));
  // A sync also removes an unpublished post or a replaced menu from the cache.
  await session.synchronize();
  return post;
}
