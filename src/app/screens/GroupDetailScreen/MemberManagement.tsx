import AddIcon from '@material-symbols/svg-400/rounded/person_add.svg';
import RemoveIcon from '@material-symbols/svg-400/rounded/person_remove.svg';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Group } from '../../../entities/groups/groups';
import type { Person } from '../../../entities/people';
import { updateMembers } from '../../../usecases/groups/management';
import { Button } from '../../components/Button';
import { AddMembersSheet } from '../../components/groups/AddMembersSheet';
import { PeopleSheet } from '../../components/PeopleSheet';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';

type Props = { group: Group; members: readonly Person[] };

export function MemberManagement({ group, members }: Props) {
  const session = useSession();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'add' | 'remove'>();
  const closeSheet = () => setOpenSheet(undefined);
  const removableMembers = useMemo(
    () => members.filter(({ id }) => id !== group.ownerId && id !== session.userId),
    [members, group.ownerId, session.userId],
  );

  return (
    <View style={styles.management}>
      <View style={styles.buttons}>
        <Button
          compact
          variant="neutral"
          icon={AddIcon}
          label="Add"
          accessibilityLabel="Add members"
          disabled={!isOnline}
          onPress={() => setOpenSheet('add')}
          style={styles.button}
        />
        <Button
          compact
          variant="neutral"
          icon={RemoveIcon}
          label="Remove"
          accessibilityLabel="Remove members"
          disabled={!isOnline || removableMembers.length === 0}
          onPress={() => setOpenSheet('remove')}
          style={styles.button}
        />
      </View>
      {!isOnline && (
        <Text variant="caption" color="textSecondary" align="center">
          Changing members needs a connection
        </Text>
      )}
      <AddMembersSheet
        visible={openSheet === 'add'}
        memberIds={group.memberIds}
        note="They can read earlier posts and are invited to the group’s future appointments."
        onSubmit={(addedIds) => updateMembers(session, group.id, { addedIds })}
        onClose={closeSheet}
      />
      <PeopleSheet
        visible={openSheet === 'remove'}
        title="Remove members"
        verb="Remove"
        note="They lose access to the group’s posts and are no longer invited to its future appointments."
        people={removableMembers}
        onSubmit={(removedIds) => updateMembers(session, group.id, { removedIds })}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  management: { gap: spacing.xs, paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 120 },
});
