import MutedIcon from '@material-symbols/svg-400/rounded/notifications_off.svg';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeliveryStatus } from '../../../entities/chat/readState';
import { formatPreview, type ThreadEntry } from '../../../entities/threads/entries';
import type { Thread } from '../../../entities/threads/thread';
import { useSession } from '../../contexts/SessionContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useThreadDraft } from '../../hooks/useThreadDraft';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';
import { CountBadge } from '../CountBadge';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DeliveryIcon } from './DeliveryIcon';

type Delivery = { status: DeliveryStatus; label: string };

type Props = {
  thread: Thread;
  name: string;
  avatar: ReactNode;
  time: string;
  /** Describes the latest entry. A draft replaces it while nothing is unread. */
  summary: string;
  /** A third line, such as a running meeting. */
  highlight?: { icon: IconSource; label: string };
  /** Returns the read state of an own entry that the server has stored. Omit for a thread without read receipts. */
  getReadState?: (entry: ThreadEntry) => Delivery;
  onPress: () => void;
};

function getDelivery({ entries }: Thread, userId: string, getReadState: Props['getReadState']): Delivery | undefined {
  // A failed write holds back the later ones, so its status takes precedence over theirs.
  const entry = entries.find(({ write }) => write?.status === 'failed') ?? entries.at(-1);
  if (entry?.authorId !== userId || entry.deleted) return undefined;
  if (entry.sequence !== null) return getReadState?.(entry);
  return entry.write?.status === 'failed'
    ? { status: 'failed', label: 'Not sent' }
    : { status: 'pending', label: 'Pending' };
}

/** A row of the chat list or the group list. */
export function ThreadSummaryRow({ thread, name, avatar, time, summary, highlight, getReadState, onPress }: Props) {
  const { userId } = useSession();
  const isLargeText = useIsLargeText();
  const [{ text, attachments }] = useThreadDraft(thread.id);
  const unreadCount = thread.unreadEntries.length;
  const delivery = getDelivery(thread, userId, getReadState);

  const showsDraft = unreadCount === 0 && (text.trim() !== '' || attachments.length > 0);
  const preview = showsDraft ? formatPreview({ text: text.trim(), images: attachments }) : summary;

  const labelParts = [
    name,
    highlight?.label,
    unreadCount > 0 && `${unreadCount} unread`,
    showsDraft ? `Draft: ${preview}` : preview,
    time,
    delivery?.label,
    thread.muted && 'Muted',
  ];

  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={() => onPress()} style={styles.row}>
      {avatar}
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
            numberOfLines={isLargeText ? 2 : 1}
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
          {delivery && <DeliveryIcon status={delivery.status} size={18} />}
          <CountBadge count={unreadCount} tone={thread.muted ? 'muted' : 'accent'} />
        </View>
        {highlight && (
          <View style={styles.highlight}>
            <Icon source={highlight.icon} size={18} color="accent" />
            <Text variant="label" color="accent" style={styles.text}>
              {highlight.label}
            </Text>
          </View>
        )}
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
  highlight: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: 2 },
  text: { flex: 1 },
});
