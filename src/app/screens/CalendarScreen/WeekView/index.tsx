import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { layOutWeek } from '../../../../entities/appointments/weekLayout';
import { addDays, DAYS_PER_WEEK, getWeekStart, type DayKey } from '../../../../entities/dates';
import { Divider } from '../../../components/Divider';
import { useCompactFontScale } from '../../../hooks/useCompactFontScale';
import { SwipeArea } from '../SwipeArea';
import type { CalendarViewProps } from '../viewProps';
import { EmptyWeekNotice } from './EmptyWeekNotice';
import { createGridScale } from './gridMetrics';
import { WeekGrid } from './WeekGrid';
import { WeekHeader } from './WeekHeader';
import { WeekSkeleton } from './WeekSkeleton';

type Props = CalendarViewProps & {
  onOpenDay: (day: DayKey) => void;
  /** Makes the free slots pressable. */
  onCreate: ((start: Date) => void) | undefined;
};

export function WeekView({ entries, selection, nowMs, isLoading, onOpenAppointment, onOpenDay, onCreate }: Props) {
  const weekStart = getWeekStart(selection.selectedDay);
  const layout = useMemo(() => layOutWeek(entries, weekStart), [entries, weekStart]);
  const scale = createGridScale(layout, useWindowDimensions().width, useCompactFontScale());
  const isEmpty = layout.days.every(({ blocks, fullDayEntries }) => blocks.length + fullDayEntries.length === 0);

  return (
    <SwipeArea onSwipe={(step) => selection.selectWeek(addDays(weekStart, step * DAYS_PER_WEEK))} style={styles.week}>
      <WeekHeader
        days={layout.days}
        scale={scale}
        today={selection.today}
        nowMs={nowMs}
        onOpenDay={onOpenDay}
        onOpenAppointment={onOpenAppointment}
      />
      <Divider />
      {isLoading ? (
        <WeekSkeleton />
      ) : (
        <WeekGrid
          layout={layout}
          scale={scale}
          nowMs={nowMs}
          onOpenAppointment={onOpenAppointment}
          onCreate={onCreate}
        />
      )}
      {isEmpty && !isLoading && <EmptyWeekNotice canCreate={onCreate !== undefined} />}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  week: { flex: 1 },
});
