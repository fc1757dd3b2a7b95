import NewChatIcon from '@material-symbols/svg-400/rounded/edit_square.svg';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { filterChats } from '../../../entities/chat/chatList';
import { listChats } from '../../../entities/chat/conversations';
import { Button } from '../../components/Button';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LargeTitleHeader } from '../../components/LargeTitleHeader';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { ListSkeleton } from '../../components/Skeleton';
import { useHasSynced } from '../../hooks/useCache';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useThreadIdsWithDraft } from '../../hooks/useThreadDraft';
import { spacing } from '../../styles/metrics';
import { ChatRow } from './ChatRow';

export function ChatsScreen() {
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  const hasSynced = useHasSynced();
  const isOnline = useIsOnline();
  const refresh = usePullToRefresh();
  const [query, setQuery] = useState('');
  const allChats = useMemo(() => listChats(snapshot), [snapshot]);
  const idsWithDraft = useThreadIdsWithDraft(allChats.map(({ thread }) => thread.id));
  const chats = filterChats(allChats, query, ({ thread }) => idsWithDraft.includes(thread.id));
  const openNewChat = () => navigation.navigate('NewChat');

  function renderContent() {
    if (!hasSynced && isOnline) return <ListSkeleton />;
    if (!hasSynced) {
      return <ErrorState title="Your chats did not load" onRetry={refresh.onRefresh} retrying={refresh.refreshing} />;
    }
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
      <>
        <SearchField label="Search" value={query} onChangeText={setQuery} style={styles.search} />
        <FlashList
          {...refresh}
          data={chats}
          keyExtractor={({ conversation }) => conversation.id}
          renderItem={({ item }) => (
            <ChatRow
              chat={item}
              now={snapshot.now}
              onPress={() => navigation.navigate('Conversation', { conversationId: item.conversation.id })}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              inline
              illustration="search"
              title="No chat found"
              message="Check the spelling, or start a new chat."
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      </>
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

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
