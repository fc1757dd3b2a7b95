import { StyleSheet, View } from 'react-native';

import { formatDatedPeriod } from '../../../entities/appointments/formatting';
import { formatShortDate } from '../../../entities/dates';
import { getPersonName } from '../../../entities/people';
import { Avatar } from '../../components/Avatar';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useCollection } from '../../hooks/useCache';
import { useNow } from '../../hooks/useNow';
import type { BusyUser } from '../../queries/busyUsers';
import { spacing } from '../../styles/metrics';

type Props = { visible: boolean; busyUsers: BusyUser[]; onClose: () => void };

export function ClashSheet({ busyUsers, ...sheetProps }: Props) {
  return (
    <BottomSheet
      {...sheetProps}
      title="Who is busy"
      footer={<Button label="Done" variant="neutral" onPress={sheetProps.onClose} />}
    >
      <Text color="textSecondary">You can still save the appointment.</Text>
      <BusyUserList busyUsers={busyUsers} />
    </BottomSheet>
  );
}

function BusyUserList({ busyUsers }: Pick<Props, 'busyUsers'>) {
  const session = useSession();
  const people = useCollection('people');
  const now = useNow();
  const namedUsers = busyUsers
    .map((busyUser) => ({ ...busyUser, name: getPersonName(people, busyUser.userId) }))
    .sort((first, second) => first.name.localeCompare(second.name));

  return namedUsers.map(({ userId, name, busyTimes, busyTimeCount }) => (
    <View key={userId} style={styles.row}>
      <Avatar id={userId} name={name} photoUrl={people.get(userId)?.photoUrl} size={40} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{userId === session.userId ? `${name} (you)` : name}</Text>
        <Text variant="secondary" color="textSecondary">
          {busyTimes.map((busyTime) => formatDatedPeriod(busyTime, now, formatShortDate)).join('\n')}
          {busyTimeCount > busyTimes.length && `\nand ${busyTimeCount - busyTimes.length} more`}
        </Text>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
