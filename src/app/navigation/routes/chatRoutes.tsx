import { ConversationScreen } from '../../screens/ConversationScreen';
import { Stack } from '../Stack';

export type ChatRouteParams = {
  Conversation: { conversationId: string };
};

export const chatLinkPaths = { Conversation: 'conversations/:conversationId' };

export const chatRoutes = (
  <Stack.Group>
    <Stack.Screen name="Conversation" component={ConversationScreen} />
  </Stack.Group>
);
