import { getData } from '../../clients/api';
import { requestOverSocket } from '../../clients/socket';
import { ApiError } from '../../entities/apiError';
import type { ChatWrite } from '../../entities/chat/writes';
import { uploadAttachments } from '../images/uploadAttachments';
import type { WriteSenders } from '../queue/writeSender';
import { buildItemUpserts, ignoreNotFound } from '../threads/items';
import { sendReadMarker } from '../threads/readMarkers';

export const chatWriteSenders: WriteSenders<ChatWrite> = {
  sendMessage: async (session, { id, threadId, text, attachments }) => {
    const imageIds = await uploadAttachments(session, attachments);
    const { message, error } = await requestOverSocket(session.socket, (socket) =>
      socket.emitWithAck('message:send', { id, conversationId: threadId, text, imageIds }),
    );
    if (error) throw new ApiError(error);
    return buildItemUpserts(session, 'messages', message);
  },
  deleteMessage: async ({ api }, { id }) => {
    await getData(api.DELETE('/messages/{message_id}', { params: { path: { message_id: id } } })).catch(ignoreNotFound);
  },
  updateReadMarker: sendReadMarker,
};
