import type { CalendarEntry } from '../../../entities/appointments/calendarEntries';
import type { DayKey } from '../../../entities/dates';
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

export type WeekViewProps = CalendarViewProps & {
  onOpenDay: (day: DayKey) => void;
  /** Makes the free slots pressable. */
  onCreate: ((start: Date) => void) | undefined;
};
