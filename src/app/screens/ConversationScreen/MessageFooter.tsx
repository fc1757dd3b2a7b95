import { StyleSheet, View } from 'react-native';

import type { DeliveryStatus } from '../../../entities/chat/readState';
import { formatTime } from '../../../entities/dates';
import { DeliveryIcon } from '../../components/threads/DeliveryIcon';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/metrics';

type Props = { createdAt: string; status: DeliveryStatus | undefined; statusLabel: string | undefined };

/** The line below a group of bubbles. A message has a time once the server has it. */
export function MessageFooter({ createdAt, status, statusLabel }: Props) {
  // The row below a failed message says so, with the reason.
  if (status === 'failed') return null;

  return (
    <View style={styles.footer}>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {[status !== 'pending' && formatTime(createdAt), statusLabel].filter(Boolean).join(' · ')}
      </Text>
      {status && <DeliveryIcon status={status} size={15} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingBottom: spacing.sm,
  },
  text: { flexShrink: 1 },
});
