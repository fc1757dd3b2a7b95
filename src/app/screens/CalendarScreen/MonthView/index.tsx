import { memo } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { findCurrentOrNextEntry } from '../../../../entities/appointments/calendarEntries';
import { addDays, addMonths, getMonthStart } from '../../../../entities/dates';
import { Divider } from '../../../components/Divider';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { AdjacentPages } from '../AdjacentPages';
import { SwipeArea } from '../SwipeArea';
import { getDefaultDayOfMonth } from '../useDaySelection';
import type { CalendarViewProps } from '../viewProps';
import { DayList } from './DayList';
import { DayListSkeleton } from './DayListSkeleton';
import { MonthGrid } from './MonthGrid';
import { NextAppointmentCard } from './NextAppointmentCard';

export const MonthView = memo(function MonthView({
  entries,
  selection,
  nowMs,
  isLoading,
  onOpenAppointment,
}: CalendarViewProps) {
  const refreshProps = usePullToRefresh();
  const { today, selectedDay, selectDay, selectMonth } = selection;
  const month = getMonthStart(selectedDay);
  const nextEntry = selectedDay === today ? findCurrentOrNextEntry(entries, nowMs) : undefined;

  return (
    <ScrollView refreshControl={<RefreshControl {...refreshProps} />} contentContainerStyle={styles.content}>
      <SwipeArea pageKey={month} onSwipe={(step) => selectMonth(addMonths(month, step))}>
        <AdjacentPages
          getPageStart={(step) => addMonths(month, step)}
          renderPage={(monthStart) => (
            <MonthGrid
              entries={entries}
              month={monthStart}
              selectedDay={monthStart === month ? selectedDay : getDefaultDayOfMonth(monthStart, today)}
              today={today}
              onSelectDay={selectDay}
            />
          )}
        />
      </SwipeArea>
      <Divider />
      {isLoading ? (
        <DayListSkeleton />
      ) : (
        <SwipeArea pageKey={selectedDay} onSwipe={(step) => selectDay(addDays(selectedDay, step))} style={styles.day}>
          {nextEntry && <NextAppointmentCard entry={nextEntry} nowMs={nowMs} onOpen={onOpenAppointment} />}
          <DayList entries={entries} day={selectedDay} nowMs={nowMs} onOpenAppointment={onOpenAppointment} />
        </SwipeArea>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  day: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
