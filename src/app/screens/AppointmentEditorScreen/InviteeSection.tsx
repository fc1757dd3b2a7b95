import InviteesIcon from '@material-symbols/svg-400/rounded/group.svg';
import { StyleSheet, View } from 'react-native';

import type { Appointment } from '../../../entities/appointments/appointment';
import { getPersonName } from '../../../entities/people';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { toggleId } from '../../components/PersonPicker';
import { useSession } from '../../contexts/SessionContext';
import { useCollection } from '../../hooks/useCache';
import { spacing } from '../../styles/metrics';
import { ClashNotice } from './ClashNotice';
import { InviteeSheet } from './pickers/InviteeSheet';
import type { SectionProps } from './sectionProps';
import { useInviteeOptions } from './useInviteeOptions';
import { useOpenSheet } from './useOpenSheet';

type Props = SectionProps & { original: Appointment | undefined };

const MAX_CHIP_COUNT = 5;

export function InviteeSection({ values, errors, original, onChange }: Props) {
  const { userId } = useSession();
  const people = useCollection('people');
  const options = useInviteeOptions(original);
  const sheet = useOpenSheet<'invitees'>();
  const { inviteeIds, groupId } = values;
  const group = options.groups.find(({ id }) => id === groupId);
  const allInviteeIds = [...new Set([...inviteeIds, ...(group?.memberIds ?? [])])].filter((id) => id !== userId);
  const hiddenCount = inviteeIds.length - MAX_CHIP_COUNT;

  function toggleInvitee(id: string, kind: 'person' | 'group'): void {
    onChange(kind === 'group' ? { groupId: id === groupId ? null : id } : { inviteeIds: toggleId(inviteeIds, id) });
  }

  return (
    <>
      <ListSection>
        <View>
          <ListRow
            icon={InviteesIcon}
            title="Invitees"
            value={allInviteeIds.length > 0 ? String(allInviteeIds.length) : 'None'}
            onPress={() => sheet.open('invitees')}
          />
          {(group || inviteeIds.length > 0) && (
            <View style={styles.chips}>
              {group && (
                <Chip
                  removable
                  label={group.name}
                  avatar={{ id: group.id, name: group.name, kind: 'group' }}
                  onPress={() => toggleInvitee(group.id, 'group')}
                />
              )}
              {inviteeIds.slice(0, MAX_CHIP_COUNT).map((id) => (
                <Chip
                  key={id}
                  removable
                  label={getPersonName(people, id)}
                  avatar={{ id, name: getPersonName(people, id), photoUrl: people.get(id)?.photoUrl }}
                  onPress={() => toggleInvitee(id, 'person')}
                />
              ))}
              {hiddenCount > 0 && <Chip label={`${hiddenCount} more`} onPress={() => sheet.open('invitees')} />}
            </View>
          )}
          {!errors.end && !errors.series && sheet.name === undefined && (
            <ClashNotice values={values} inviteeIds={allInviteeIds} editedAppointmentId={original?.id} />
          )}
        </View>
      </ListSection>
      <InviteeSheet
        visible={sheet.name === 'invitees'}
        options={options}
        selectedIds={groupId ? [groupId, ...inviteeIds] : inviteeIds}
        inviteeCount={allInviteeIds.length}
        hasGroup={groupId !== null}
        onPick={toggleInvitee}
        onClose={sheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
