import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeliveryStatus } from '../../../entities/chat/readState';
import type { ThreadEntry } from '../../../entities/threads/entries';
import { ImageGrid } from '../../components/ImageGrid';
import { radius, spacing } from '../../styles/metrics';
import { MessageBubble } from './MessageBubble';
import { MessageFooter } from './MessageFooter';
import { SENDER_INDENT, SenderLabel } from './SenderLabel';

type Props = {
  entry: ThreadEntry;
  isOwn: boolean;
  showsSender: boolean;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
  status: DeliveryStatus | undefined;
  statusLabel: string | undefined;
  onOpenActions: (entry: ThreadEntry) => void;
};

const IMAGE_WIDTH = 232;

export const MessageRow = memo(function MessageRow(props: Props) {
  const { entry, isOwn, showsSender, isFirstOfGroup, isLastOfGroup, status, statusLabel, onOpenActions } = props;
  const openActions = () => onOpenActions(entry);

  return (
    <View style={styles.row}>
      {showsSender && isFirstOfGroup && <SenderLabel senderId={entry.authorId} />}
      <View style={[styles.content, isOwn ? styles.own : styles.received, showsSender && styles.indented]}>
        {entry.images.length > 0 && (
          <ImageGrid
            key={entry.id}
            images={entry.images}
            width={IMAGE_WIDTH}
            borderRadius={radius.bubble}
            onLongPress={openActions}
          />
        )}
        {(entry.text !== '' || entry.deleted) && (
          <MessageBubble entry={entry} isOwn={isOwn} onOpenActions={openActions} />
        )}
        {isLastOfGroup && <MessageFooter createdAt={entry.createdAt} status={status} statusLabel={statusLabel} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingBottom: 3 },
  content: { gap: 3 },
  own: { alignItems: 'flex-end', paddingLeft: '18%' },
  received: { alignItems: 'flex-start', paddingRight: '18%' },
  indented: { paddingLeft: SENDER_INDENT, paddingRight: spacing.xxxl },
});
