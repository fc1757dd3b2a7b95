import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layOutWeek } from '../../../../entities/appointments/weekLayout';
import type { DayKey } from '../../../../entities/dates';
import { Divider } from '../../../components/Divider';
import { useCompactFontScale } from '../../../hooks/useCompactFontScale';
import type { WeekViewProps } from '../viewProps';
import { EmptyWeekNotice } from './EmptyWeekNotice';
import { createGridScale } from './gridMetrics';
import { WeekGrid } from './WeekGrid';
import { WeekHeader } from './WeekHeader';
import { WeekSkeleton } from './WeekSkeleton';

type Props = Omit<WeekViewProps, 'selection'> & { weekStart: DayKey; today: DayKey };

export const WeekPage = memo(function WeekPage({
  entries,
  weekStart,
  today,
  nowMs,
  isLoading,
  onOpenAppointment,
  onOpenDay,
  onCreate,
}: Props) {
  const layout = useMemo(() => layOutWeek(entries, weekStart), [entries, weekStart]);
  const scale = createGridScale(layout, useWindowDimensions().width, useCompactFontScale());
  const isEmpty = layout.days.every(({ blocks, fullDayEntries }) => blocks.length + fullDayEntries.length === 0);

  return (
    <View style={styles.week}>
      <WeekHeader
        days={layout.days}
        scale={scale}
        today={today}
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
    </View>
  );
});

const styles = StyleSheet.create({
  week: { flex: 1 },
});
