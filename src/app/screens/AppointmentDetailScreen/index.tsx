import DuplicateIcon from '@material-symbols/svg-400/rounded/content_copy.svg';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { logError } from '../../../entities/logError';
import { isEmployee } from '../../../entities/people';
import { markNotificationsRead } from '../../../usecases/notifications/markNotificationsRead';
import { BackHeader } from '../../components/BackHeader';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { useSession } from '../../contexts/SessionContext';
import { useCalendarEntries } from '../../hooks/useAppointments';
import { useCollection } from '../../hooks/useCache';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/metrics';
import { AppointmentContent } from './AppointmentContent';
import { MissingAppointment } from './MissingAppointment';

/** Marks the appointment's notifications as read, also those that arrive while the screen is in front. */
function useMarkNotificationsRead(appointmentId: string): void {
  const session = useSession();
  const notifications = useCollection('notifications');
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) markNotificationsRead(session, ({ subjectId }) => subjectId === appointmentId).catch(logError);
  }, [session, appointmentId, isFocused, notifications]);
}

export function AppointmentDetailScreen({ navigation, route }: ScreenProps<'AppointmentDetail'>) {
  const { appointmentId } = route.params;
  const canCreate = isEmployee(useCurrentUser().role);
  const entries = useCalendarEntries();
  const entry = entries.find(({ id }) => id === appointmentId);
  useMarkNotificationsRead(appointmentId);

  const actions = (
    <>
      {entry?.writeStatus === 'pending' && (
        <View style={styles.status}>
          <Tag label="Pending" />
        </View>
      )}
      {entry && canCreate && (
        <IconButton
          icon={DuplicateIcon}
          label="Duplicate"
          size={22}
          onPress={() => navigation.navigate('AppointmentEditor', { duplicateOfId: appointmentId })}
        />
      )}
    </>
  );

  return (
    <Screen>
      <BackHeader onBack={navigation.goBack} actions={actions} />
      <ConnectedOfflineBanner />
      {entry ? (
        <AppointmentContent key={appointmentId} entry={entry} entries={entries} />
      ) : (
        <MissingAppointment key={appointmentId} onBack={navigation.goBack} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { marginRight: spacing.lg },
});
