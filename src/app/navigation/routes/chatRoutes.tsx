import { ChatSettingsScreen } from '../../screens/ChatSettingsScreen';
import { ConversationScreen } from '../../screens/ConversationScreen';
import { NewChatScreen } from '../../screens/NewChatScreen';
import { NewGroupChatScreen } from '../../screens/NewGroupChatScreen';
import { Stack } from '../Stack';

export type ChatRouteParams = {
  Conversation: { conversationId: string };
  ChatSettings: { conversationId: string };
  NewChat: undefined;
  NewGroupChat: undefined;
};

export const chatLinkPaths = { Conversation: 'conversations/:conversationId' };

export const chatRoutes = (
  <Stack.Group>
    <Stack.Screen name="Conversation" component={ConversationScreen} getId={({ params }) => params.conversationId} />
    <Stack.Screen name="ChatSettings" component={ChatSettingsScreen} />
    <Stack.Screen name="NewChat" component={NewChatScreen} />
    <Stack.Screen name="NewGroupChat" component={NewGroupChatScreen} />
  </Stack.Group>
);
