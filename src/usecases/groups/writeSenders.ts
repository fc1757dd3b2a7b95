import { getData } from '../../clients/api';
import type { GroupWrite } from '../../entities/groups/writes';
import { uploadAttachments } from '../images/uploadAttachments';
import type { WriteSenders } from '../queue/writeSender';
import { buildItemUpserts, ignoreNotFound } from '../threads/items';

export const groupWriteSenders: WriteSenders<GroupWrite> = {
  createGroupPost: async (session, { id, threadId, text, attachments }) => {
    const body = { id, text, imageIds: await uploadAttachments(session, attachments) };
    const post = await getData(session.api.POST('/groups/{id}/posts', { params: { path: { id: threadId } }, body }));
    return buildItemUpserts(session, 'groupPosts', post);
  },
  deleteGroupPost: async ({ api }, { id, threadId }) => {
    const params = { path: { id: threadId, post_id: id } };
    await getData(api.DELETE('/groups/{id}/posts/{post_id}', { params })).catch(ignoreNotFound);
  },
};
