import { createLazyScreen } from '../createLazyScreen';
import { Stack } from '../Stack';

const ChatSettingsScreen = createLazyScreen(
  async () => (await import('../../screens/ChatSettingsScreen')).ChatSettingsScreen,
);
const ConversationScreen = createLazyScreen(
  async () => (await import('../../screens/ConversationScreen')).ConversationScreen,
);
const NewChatScreen = createLazyScreen(async () => (await import('../../screens/NewChatScreen')).NewChatScreen);
const NewGroupChatScreen = createLazyScreen(
  async () => (await import('../../screens/NewGroupChatScreen')).NewGroupChatScreen,
);

export type ChatRouteParams = {
  Conversation: { conversationId: string };
  ChatSettings: { conversationId: string };
  NewChat: undefined;
  NewGroupChat: undefined;
};

export const chatLinkPaths = { Conversation: 'conversations/:conversationId' };

export const chatRoutes = (
  <Stack.Group>
    <Stack.Screen name="Conversation" component={ConversationScreen} />
    <Stack.Screen name="ChatSettings" component={ChatSettingsScreen} />
    <Stack.Screen name="NewChat" component={NewChatScreen} />
    <Stack.Screen name="NewGroupChat" component={NewGroupChatScreen} />
  </Stack.Group>
);
