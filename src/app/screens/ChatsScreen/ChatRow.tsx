import MutedIcon from '@material-symbols/svg-400/rounded/notifications_off.svg';
import { StyleSheet, View } from 'react-native';

import { formatLastMessage, getActivityTime } from '../../../entities/chat/chatList';
import type { Chat } from '../../../entities/chat/conversations';
import { formatDeliveryStatus, getDeliveryStatus } from '../../../entities/chat/readState';
import { formatTimestamp } from '../../../entities/dates';
import { formatPreview } from '../../../entities/threads/entries';
import { ChatAvatar } from '../../components/chat/ChatAvatar';
import { DeliveryIcon } from '../../components/chat/DeliveryIcon';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSession } from '../../contexts/SessionContext';
import { useCollection } from '../../hooks/useCache';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useThreadDraft } from '../../hooks/useThreadDraft';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';

type Props = { chat: Chat; now: number; onPress: () => void };

export function ChatRow({ chat, now, onPress }: Props) {
  const { conversation, thread, name } = chat;
  const { userId } = useSession();
  const people = useCollection('people');
  const isLargeText = useIsLargeText();
  const [{ text, attachments }] = useThreadDraft(thread.id);
  const unreadCount = thread.unreadEntries.length;
  const time = formatTimestamp(getActivityTime(chat), now);

  const showsDraft = unreadCount === 0 && (text.trim() !== '' || attachments.length > 0);
  const preview = showsDraft
    ? formatPreview({ text: text.trim(), images: attachments })
    : formatLastMessage(chat, people, userId);

  // A failed message holds back the later ones, so its status takes precedence over theirs.
  const entry = thread.entries.find(({ write }) => write?.status === 'failed') ?? thread.entries.at(-1);
  const ownEntry = entry?.authorId === userId && !entry.deleted ? entry : undefined;

  const labelParts = [
    name,
    unreadCount > 0 && `${unreadCount} unread`,
    showsDraft ? `Draft: ${preview}` : preview,
    time,
    ownEntry && formatDeliveryStatus(conversation, ownEntry),
    thread.muted && 'Muted',
  ];

  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={() => onPress()} style={styles.row}>
      <ChatAvatar chat={chat} size={50} />
      <View style={styles.lines}>
        <View style={!isLargeText && styles.line}>
          <Text variant="bodyStrong" numberOfLines={isLargeText ? 2 : 1} style={!isLargeText && styles.text}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="secondary"
            color={unreadCount > 0 ? 'text' : 'textSecondary'}
            numberOfLines={1}
            style={styles.text}
          >
            {showsDraft && (
              <Text variant="secondary" weight="semibold" color="accent">
                Draft:{' '}
              </Text>
            )}
            {preview}
          </Text>
          {thread.muted && <Icon source={MutedIcon} size={18} color="textSecondary" />}
          {ownEntry && <DeliveryIcon status={getDeliveryStatus(conversation, ownEntry)} size={18} />}
          <CountBadge count={unreadCount} tone={thread.muted ? 'muted' : 'accent'} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
