import { StyleSheet, View } from 'react-native';

import { logError } from '../../../entities/logError';
import type { QueuedWrite } from '../../../entities/writes';
import { markNotificationsRead } from '../../../usecases/notifications/markNotificationsRead';
import { Button } from '../../components/Button';
import { FailedWriteRow } from '../../components/FailedWriteRow';
import { NotificationsOffBanner } from '../../components/NotificationsOffBanner';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';

const MAX_LABEL_LENGTH = 80;

function abbreviateLabel(label: string): string {
  const characters = [...label];
  return characters.length > MAX_LABEL_LENGTH ? `${characters.slice(0, MAX_LABEL_LENGTH).join('')}…` : label;
}

type Props = { writes: readonly QueuedWrite[]; unreadCount: number };

/** Refused writes are listed here too, because the screen on which one was made may no longer be reachable. */
export function ListHeader({ writes, unreadCount }: Props) {
  const session = useSession();

  return (
    <View>
      <NotificationsOffBanner style={styles.warning} />
      {writes.map((write) => (
        <FailedWriteRow
          key={write.writeId}
          write={write}
          title={`Not sent: ${abbreviateLabel(write.label ?? '')}`}
          style={styles.warning}
        />
      ))}
      {unreadCount > 0 && (
        <View style={styles.unreadLine}>
          <Text variant="label" color="textSecondary">
            {unreadCount} unread
          </Text>
          <Button
            compact
            variant="text"
            label="Mark all as read"
            onPress={() => void markNotificationsRead(session, () => true).catch(logError)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  unreadLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SCREEN_PADDING,
    paddingRight: 6,
    paddingTop: 6,
  },
});
