import { StyleSheet } from 'react-native';

import { toCreationFields, type EditorValues } from '../../../entities/appointmentEditor/values';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useSession } from '../../contexts/SessionContext';
import { useEntity } from '../../hooks/useCache';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBusyUsers, type BusyUser } from '../../queries/busyUsers';
import { spacing } from '../../styles/metrics';
import { ClashSheet } from './ClashSheet';
import { useOpenSheet } from './useOpenSheet';

type Props = { values: EditorValues; inviteeIds: string[]; editedAppointmentId: string | undefined };

function describeClashes(busyUsers: BusyUser[], userId: string, isSeries: boolean): string {
  const inviteeCount = busyUsers.filter((busyUser) => busyUser.userId !== userId).length;
  const invitees = inviteeCount === 1 ? '1 invitee' : `${inviteeCount} invitees`;
  const when = isSeries ? 'on some of these dates' : 'at this time';
  if (inviteeCount === 0) return `You are busy ${when}`;
  if (inviteeCount < busyUsers.length) return `You and ${invitees} have clashes`;
  return `${invitees} ${inviteeCount === 1 ? 'is' : 'are'} busy ${when}`;
}

/** Warns about the organiser's and the invitees' other appointments. It never blocks saving. */
export function ClashNotice({ values, inviteeIds, editedAppointmentId }: Props) {
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const sheet = useOpenSheet<'clashes'>();
  const { start, end, series } = toCreationFields(values, useEntity('accounts', userId)?.timeZone);
  const request = { userIds: [userId, ...inviteeIds], start, end, series, ignoredAppointmentId: editedAppointmentId };
  const { data: busyUsers, isError, refetch } = useBusyUsers(request, { enabled: isOnline });

  if (!busyUsers && inviteeIds.length > 0 && (isError || !isOnline)) {
    return (
      <NoticeBanner
        tone="neutral"
        message={isOnline ? 'Could not check who is busy' : 'You cannot see who is busy while offline'}
        trailingAction={isOnline ? { label: 'Try again', onPress: () => void refetch() } : undefined}
        style={styles.insetBanner}
      />
    );
  }
  if (!busyUsers?.length) return null;
  return (
    <>
      <NoticeBanner
        tone="warning"
        message={describeClashes(busyUsers, userId, series !== null)}
        trailingAction={{ label: 'Show', onPress: () => sheet.open('clashes') }}
        style={styles.banner}
      />
      <ClashSheet visible={sheet.name === 'clashes'} busyUsers={busyUsers} onClose={sheet.close} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
  // At the card's edge, the neutral fill would merge with the screen's background.
  insetBanner: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
