import type { CalendarEntry } from '../../../entities/appointments/calendarEntries';
import type { DaySelection } from './useDaySelection';

/** What the month view and the week view both receive. */
export type CalendarViewProps = {
  entries: CalendarEntry[];
  selection: DaySelection;
  nowMs: number;
  /** True until the first sync is complete. */
  isLoading: boolean;
  onOpenAppointment: (appointmentId: string) => void;
};
