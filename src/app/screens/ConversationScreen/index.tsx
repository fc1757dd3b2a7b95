import { useState } from 'react';

import type { ThreadEntry } from '../../../entities/threads/entries';
import { enqueueItem } from '../../../usecases/threads/items';
import { MissingThreadScreen } from '../../components/threads/MissingThreadScreen';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { Screen } from '../../components/Screen';
import { Composer } from '../../components/threads/Composer';
import { ThreadFrame } from '../../components/threads/ThreadFrame';
import { useSession } from '../../contexts/SessionContext';
import { useHasSynced } from '../../hooks/useCache';
import { useChat } from '../../hooks/useChat';
import type { ScreenProps } from '../../navigation/types';
import { ConversationHeader } from './ConversationHeader';
import { MessageActions } from './MessageActions';
import { MessageList } from './MessageList';
import { ReadOnlyNotice } from './ReadOnlyNotice';

export function ConversationScreen({ route, navigation }: ScreenProps<'Conversation'>) {
  const { conversationId } = route.params;
  const session = useSession();
  const hasSynced = useHasSynced();
  const chat = useChat(conversationId);
  const [selectedEntry, setSelectedEntry] = useState<ThreadEntry | null>(null);
  if (!chat || !hasSynced) return <MissingThreadScreen noun="chat" onBack={navigation.goBack} />;

  return (
    <Screen>
      <ConversationHeader
        chat={chat}
        onBack={navigation.goBack}
        onOpenSettings={() => navigation.navigate('ChatSettings', { conversationId })}
      />
      <ConnectedOfflineBanner />
      <ThreadFrame key={conversationId}>
        <MessageList chat={chat} onOpenActions={setSelectedEntry} />
        {chat.isGroupChat || chat.partner?.active ? (
          <Composer
            threadId={conversationId}
            placeholder="Message"
            onSend={(content) => enqueueItem(session, { kind: 'sendMessage', threadId: conversationId, ...content })}
          />
        ) : (
          <ReadOnlyNotice />
        )}
      </ThreadFrame>
      <MessageActions chat={chat} entry={selectedEntry} onClose={() => setSelectedEntry(null)} />
    </Screen>
  );
}
