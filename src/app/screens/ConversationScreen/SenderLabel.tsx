import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { usePerson, usePersonName } from '../../hooks/usePerson';
import { spacing } from '../../styles/metrics';

type Props = { senderId: string };

const AVATAR_SIZE = 32;

/** The width beside the bubbles of a group chat that the sender's avatar hangs into. */
export const SENDER_INDENT = AVATAR_SIZE + spacing.sm;

export function SenderLabel({ senderId }: Props) {
  const name = usePersonName(senderId);
  const photoUrl = usePerson(senderId)?.photoUrl;
  return (
    <View style={styles.label}>
      <View style={styles.avatar}>
        <Avatar id={senderId} name={name} photoUrl={photoUrl} size={AVATAR_SIZE} />
      </View>
      <Text variant="label" color="textSecondary" numberOfLines={1}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingLeft: SENDER_INDENT + 6, paddingBottom: 3 },
  avatar: { position: 'absolute', top: 0, left: 0 },
});
