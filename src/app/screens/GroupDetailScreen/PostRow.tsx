import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTime } from '../../../entities/dates';
import { isEmployee } from '../../../entities/people';
import type { ThreadEntry } from '../../../entities/threads/entries';
import { Avatar } from '../../components/Avatar';
import { ImageGrid } from '../../components/ImageGrid';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { EntryPressable } from '../../components/threads/EntryPressable';
import { LinkedText } from '../../components/threads/LinkedText';
import { PendingMark } from '../../components/threads/PendingMark';
import { usePerson, usePersonName } from '../../hooks/usePerson';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';

type Props = { entry: ThreadEntry; onOpenActions: (entry: ThreadEntry) => void };

export const PostRow = memo(function PostRow({ entry, onOpenActions }: Props) {
  const { authorId, text, images, createdAt, deleted, sequence, write } = entry;
  const author = usePerson(authorId);
  const authorName = usePersonName(authorId);
  const openActions = () => onOpenActions(entry);

  return (
    <View style={styles.row}>
      <Avatar id={authorId} name={authorName} photoUrl={author?.photoUrl} size={36} />
      <View style={styles.content}>
        <EntryPressable onOpenActions={openActions}>
          <View style={styles.byline}>
            <Text variant="secondary" weight="semibold" style={styles.name}>
              {authorName}
            </Text>
            {author && isEmployee(author.role) && <Tag label="Staff" />}
            {sequence !== null && (
              <Text variant="caption" color="textSecondary">
                {formatTime(createdAt)}
              </Text>
            )}
            {sequence === null && write?.status !== 'failed' && <PendingMark />}
          </View>
          {deleted && <Text color="textSecondary">Post deleted</Text>}
          {text !== '' && <LinkedText text={text} />}
        </EntryPressable>
        <ImageGrid key={entry.id} images={images} onLongPress={openActions} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.lg },
  content: { flex: 1, gap: 6 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
});
