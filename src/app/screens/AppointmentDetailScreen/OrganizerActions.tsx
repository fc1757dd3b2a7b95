import { useState } from 'react';

import type { CalendarEntry } from '../../../entities/appointments/calendarEntries';
import { Button } from '../../components/Button';
import { ActionBar, actionStyle } from './ActionBar';
import { CancellationSheet } from './CancellationSheet';

type Props = { entry: CalendarEntry; onEdit: () => void };

export function OrganizerActions({ entry, onEdit }: Props) {
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <ActionBar>
      <Button variant="neutral" label="Cancel appointment" onPress={() => setIsCancelling(true)} style={actionStyle} />
      <Button label="Edit" onPress={onEdit} style={actionStyle} />
      <CancellationSheet visible={isCancelling} entry={entry} onClose={() => setIsCancelling(false)} />
    </ActionBar>
  );
}
