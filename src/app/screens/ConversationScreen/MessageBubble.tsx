import { View } from 'react-native';

import type { ThreadEntry } from '../../../entities/threads/entries';
import { Text } from '../../components/Text';
import { EntryPressable } from '../../components/threads/EntryPressable';
import { LinkedText } from '../../components/threads/LinkedText';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

type Props = { entry: ThreadEntry; isOwn: boolean; onOpenActions: () => void };

export function MessageBubble({ entry, isOwn, onOpenActions }: Props) {
  const styles = useStyles();

  if (entry.deleted) {
    return (
      <View style={[styles.bubble, styles.deleted]}>
        <Text variant="secondary" color="textSecondary">
          Message deleted
        </Text>
      </View>
    );
  }
  return (
    <EntryPressable onOpenActions={onOpenActions} style={[styles.bubble, isOwn ? styles.own : styles.received]}>
      <LinkedText text={entry.text} color={isOwn ? 'onAccent' : 'text'} linkColor={isOwn ? 'onAccent' : 'accent'} />
    </EntryPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: { maxWidth: '100%', paddingHorizontal: 13, paddingVertical: spacing.sm, borderRadius: radius.bubble },
  own: { backgroundColor: colors.accent },
  received: { backgroundColor: colors.field },
  deleted: { borderWidth: 1, borderColor: colors.divider },
}));
