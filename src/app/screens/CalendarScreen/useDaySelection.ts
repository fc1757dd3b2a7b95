import { useCallback, useState } from 'react';

import { getMonthStart, getWeekStart, type DayKey } from '../../../entities/dates';

export type DaySelection = {
  today: DayKey;
  selectedDay: DayKey;
  selectDay: (day: DayKey) => void;
  /** Selects today if it is in that week, otherwise the Monday. */
  selectWeek: (weekStart: DayKey) => void;
  /** Selects today if it is in that month, otherwise the first day. */
  selectMonth: (monthStart: DayKey) => void;
};

/** A selection of today is stored as null, so that it follows the date at midnight. */
export function useDaySelection(today: DayKey): DaySelection {
  const [otherDay, setOtherDay] = useState<DayKey | null>(null);
  const selectDay = useCallback((day: DayKey) => setOtherDay(day === today ? null : day), [today]);
  return {
    today,
    selectedDay: otherDay ?? today,
    selectDay,
    selectWeek: (weekStart) => setOtherDay(weekStart === getWeekStart(today) ? null : weekStart),
    selectMonth: (monthStart) => setOtherDay(monthStart === getMonthStart(today) ? null : monthStart),
  };
}
