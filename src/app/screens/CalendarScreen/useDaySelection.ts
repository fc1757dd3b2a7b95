import { useCallback, useMemo, useState } from 'react';

import { getMonthStart, getWeekStart, type DayKey } from '../../../entities/dates';

export type DaySelection = {
  today: DayKey;
  selectedDay: DayKey;
  selectDay: (day: DayKey) => void;
  /** Selects today if it is in that week, otherwise the Monday. */
  selectWeek: (weekStart: DayKey) => void;
  /** Selects the month's default day. */
  selectMonth: (monthStart: DayKey) => void;
};

/** Returns today if it is in that month, otherwise the first day. */
export function getDefaultDayOfMonth(monthStart: DayKey, today: DayKey): DayKey {
  return monthStart === getMonthStart(today) ? today : monthStart;
}

/** A selection of today is stored as null, so that it follows the date at midnight. */
export function useDaySelection(today: DayKey): DaySelection {
  const [otherDay, setOtherDay] = useState<DayKey | null>(null);
  const selectDay = useCallback((day: DayKey) => setOtherDay(day === today ? null : day), [today]);
  const selectWeek = useCallback(
    (weekStart: DayKey) => selectDay(weekStart === getWeekStart(today) ? today : weekStart),
    [selectDay, today],
  );
  const selectMonth = useCallback(
    (monthStart: DayKey) => selectDay(getDefaultDayOfMonth(monthStart, today)),
    [selectDay, today],
  );
  return useMemo(
    () => ({ today, selectedDay: otherDay ?? today, selectDay, selectWeek, selectMonth }),
    [today, otherDay, selectDay, selectWeek, selectMonth],
  );
}
