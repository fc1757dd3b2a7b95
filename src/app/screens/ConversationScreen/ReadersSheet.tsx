import { StyleSheet } from 'react-native';

import type { Conversation } from '../../../entities/chat/conversations';
import { listReaderIds } from '../../../entities/chat/readState';
import type { ThreadEntry } from '../../../entities/threads/entries';
import { BottomSheet } from '../../components/BottomSheet';
import { MemberRow } from '../../components/MemberRow';
import { Tag } from '../../components/Tag';

type Props = { conversation: Conversation; entry: ThreadEntry | null; onClose: () => void };

export function ReadersSheet({ conversation, entry, onClose }: Props) {
  const readerIds = entry ? listReaderIds(conversation, entry) : [];
  const otherIds = conversation.memberIds.filter((id) => entry && id !== entry.authorId && !readerIds.includes(id));

  return (
    <BottomSheet
      visible={entry !== null}
      title={`Read by ${readerIds.length} of ${readerIds.length + otherIds.length}`}
      onClose={onClose}
      contentStyle={styles.content}
    >
      {readerIds.map((id) => (
        <MemberRow key={id} personId={id} trailing={<Tag label="Read" tone="info" />} />
      ))}
      {otherIds.map((id) => (
        <MemberRow key={id} personId={id} trailing={<Tag label="Not yet" tone="neutral" />} />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0 },
});
