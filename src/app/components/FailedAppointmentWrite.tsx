import type { StyleProp, ViewStyle } from 'react-native';

import type { QueuedAppointmentWrite } from '../../entities/appointments/writes';
import { overwriteNewerRevision } from '../../usecases/appointments/appointmentWrites';
import { discardWrite } from '../../usecases/queue/enqueueWrite';
import { useSession } from '../contexts/SessionContext';
import { FailedWriteRow } from './FailedWriteRow';
import { NoticeBanner } from './NoticeBanner';

type Props = { write: QueuedAppointmentWrite; style?: StyleProp<ViewStyle> };

const FAILURE_TITLES: Record<QueuedAppointmentWrite['kind'], string> = {
  createAppointment: 'Not created',
  updateAppointment: 'Changes not saved',
  cancelAppointment: 'Not cancelled',
  respondToAppointment: 'Reply not sent',
  setOwnReminder: 'Reminder not saved',
};

/** A stale update would be refused again unchanged, so it offers to overwrite instead of to retry. */
export function FailedAppointmentWrite({ write, style }: Props) {
  const session = useSession();
  const title = `${FAILURE_TITLES[write.kind]}: ${write.label}`;
  if (write.kind !== 'updateAppointment' || write.failure?.code !== 'stale_revision') {
    return <FailedWriteRow write={write} title={title} style={style} />;
  }

  return (
    <NoticeBanner
      tone="danger"
      title={title}
      message="It was changed on another device in the meantime."
      actions={[
        { label: 'Save anyway', onPress: () => void overwriteNewerRevision(session, write) },
        { label: 'Discard', onPress: () => void discardWrite(session, write) },
      ]}
      style={style}
    />
  );
}
