import { useState } from 'react';

import type { CalendarEntry } from '../../../entities/appointments/calendarEntries';
import type { SeriesScope } from '../../../entities/appointments/appointment';
import { formatDatedPeriod } from '../../../entities/appointments/formatting';
import { getErrorMessage } from '../../../entities/errorMessages';
import { enqueueAppointmentAction } from '../../../usecases/appointments/appointmentWrites';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SERIES_SCOPE_OPTIONS } from '../../components/SeriesScopeSheet';
import { TextField } from '../../components/TextField';
import { useSession } from '../../contexts/SessionContext';
import { useNow } from '../../hooks/useNow';

type Props = { visible: boolean; entry: CalendarEntry; onClose: () => void };

const MAX_REASON_LENGTH = 200;

export function CancellationSheet({ visible, entry, onClose }: Props) {
  const session = useSession();
  const now = useNow();
  const [scope, setScope] = useState<SeriesScope>('single');
  const [reason, setReason] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<string>();

  async function cancelAppointment(): Promise<void> {
    setIsSubmitting(true);
    try {
      await enqueueAppointmentAction(
        session,
        entry,
        { kind: 'cancelAppointment', reason: reason.trim() || null },
        scope,
      );
      onClose();
    } catch (storageError) {
      setError(getErrorMessage(storageError));
    } finally {
      setIsSubmitting(false);
    }
  }

  return (
    <ConfirmationSheet
      visible={visible}
      destructive
      title={`Cancel ${entry.title}?`}
      message={`${formatDatedPeriod(entry, now)}. Everyone invited is told. You cannot undo this.`}
      confirmLabel={scope === 'single' ? 'Cancel appointment' : 'Cancel appointments'}
      dismissLabel="Keep"
      submitting={isSubmitting}
      error={error}
      onConfirm={() => void cancelAppointment()}
      onClose={onClose}
    >
      {entry.seriesId !== null && <SegmentedControl options={SERIES_SCOPE_OPTIONS} value={scope} onChange={setScope} />}
      <TextField
        label="Reason (optional)"
        value={reason}
        onChangeText={setReason}
        maxLength={MAX_REASON_LENGTH}
        enterKeyHint="done"
      />
    </ConfirmationSheet>
  );
}
