import NewChatIcon from '@material-symbols/svg-400/rounded/edit_square.svg';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { filterChats } from '../../../entities/chat/chatList';
import { listChats } from '../../../entities/chat/conversations';
import { Button } from '../../components/Button';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { EmptyState } from '../../components/EmptyState';
import { FirstSyncPlaceholder } from '../../components/FirstSyncPlaceholder';
import { LargeTitleHeader } from '../../components/LargeTitleHeader';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { ThreadSummaryList } from '../../components/threads/ThreadSummaryList';
import { useHasSynced } from '../../hooks/useCache';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useThreadIdsWithDraft } from '../../hooks/useThreadDraft';
import { ChatRow } from './ChatRow';

export function ChatsScreen() {
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  const hasSynced = useHasSynced();
  const [query, setQuery] = useState('');
  const allChats = useMemo(() => listChats(snapshot), [snapshot]);
  const idsWithDraft = useThreadIdsWithDraft(allChats.map(({ thread }) => thread.id));
  const chats = filterChats(allChats, query, ({ thread }) => idsWithDraft.includes(thread.id));
  const openNewChat = () => navigation.navigate('NewChat');

  function renderContent() {
    if (!hasSynced) return <FirstSyncPlaceholder skeleton={<ListSkeleton />} errorTitle="Your chats did not load" />;
    if (chats.length === 0 && !query) {
      return (
        <EmptyState
          illustration="chat"
          title="No chats yet"
          message="Ask a trainer a question, or write to someone in your class."
          action={{ label: 'Start a chat', onPress: openNewChat }}
        />
      );
    }
    return (
      <ThreadSummaryList
        items={chats}
        renderRow={(chat) => (
          <ChatRow
            chat={chat}
            now={snapshot.now}
            onPress={() => navigation.navigate('Conversation', { conversationId: chat.conversation.id })}
          />
        )}
        searchLabel="Search"
        query={query}
        onQueryChange={setQuery}
        noMatch={{ title: 'No chat found', message: 'Check the spelling, or start a new chat.' }}
      />
    );
  }

  return (
    <Screen hasTabBar>
      <LargeTitleHeader
        title="Chat"
        actions={<Button compact variant="tonal" icon={NewChatIcon} label="New chat" onPress={openNewChat} />}
      />
      <ConnectedOfflineBanner />
      {renderContent()}
    </Screen>
  );
}
