import { useState } from 'react';

import type { CalendarEntry } from '../../../entities/appointments/calendarEntries';
import { isEmployee } from '../../../entities/people';
import { Button } from '../../components/Button';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ActionBar, actionStyle } from './ActionBar';
import { CancellationSheet } from './CancellationSheet';

type Props = { entry: CalendarEntry; onEdit: () => void };

export function OrganizerActions({ entry, onEdit }: Props) {
  const [isCancelling, setIsCancelling] = useState(false);
  const canEdit = isEmployee(useCurrentUser().role);
  return (
    <ActionBar>
      <Button variant="neutral" label="Cancel appointment" onPress={() => setIsCancelling(true)} style={actionStyle} />
      {canEdit && <Button label="Edit" onPress={onEdit} style={actionStyle} />}
      <CancellationSheet visible={isCancelling} entry={entry} onClose={() => setIsCancelling(false)} />
    </ActionBar>
  );
}
