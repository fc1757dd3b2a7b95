import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Group } from '../../../entities/groups/groups';
import { type GroupRights, listMembers } from '../../../entities/groups/members';
import type { Person } from '../../../entities/people';
import { MemberRow } from '../../components/MemberRow';
import { Tag } from '../../components/Tag';
import { useSession } from '../../contexts/SessionContext';
import { useCollection } from '../../hooks/useCache';
import { spacing } from '../../styles/metrics';
import { MemberActions } from './MemberActions';
import { MemberManagement } from './MemberManagement';

type Props = { group: Group; rights: GroupRights; header: ReactNode };

export function MembersTab({ group, rights, header }: Props) {
  const { userId } = useSession();
  const people = useCollection('people');
  const members = useMemo(() => listMembers(group, people), [group, people]);
  const [selectedMember, setSelectedMember] = useState<Person>();

  return (
    <>
      <FlashList
        data={members}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            {header && <View style={styles.identity}>{header}</View>}
            {rights.canManage && <MemberManagement group={group} members={members} />}
          </View>
        }
        renderItem={({ item }) => (
          <MemberRow
            personId={item.id}
            trailing={item.id === group.ownerId && <Tag label="Owner" tone="info" />}
            onPress={
              item.id !== userId && (item.active || rights.canManage) ? () => setSelectedMember(item) : undefined
            }
          />
        )}
      />
      <MemberActions
        group={group}
        member={selectedMember}
        canManage={rights.canManage}
        onClose={() => setSelectedMember(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  identity: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
