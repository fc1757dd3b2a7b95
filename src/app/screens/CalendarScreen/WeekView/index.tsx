import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { addDays, DAYS_PER_WEEK, getWeekStart } from '../../../../entities/dates';
import { AdjacentPages } from '../AdjacentPages';
import { SwipeArea } from '../SwipeArea';
import type { WeekViewProps } from '../viewProps';
import { WeekPage } from './WeekPage';

export const WeekView = memo(function WeekView({ selection, ...pageProps }: WeekViewProps) {
  const { today, selectedDay, selectWeek } = selection;
  const weekStart = getWeekStart(selectedDay);
  const getPageStart = (step: number) => addDays(weekStart, step * DAYS_PER_WEEK);

  return (
    <SwipeArea pageKey={weekStart} onSwipe={(step) => selectWeek(getPageStart(step))} style={styles.week}>
      <AdjacentPages
        getPageStart={getPageStart}
        pageStyle={StyleSheet.absoluteFill}
        renderPage={(pageStart) => <WeekPage {...pageProps} weekStart={pageStart} today={today} />}
      />
    </SwipeArea>
  );
});

const styles = StyleSheet.create({
  week: { flex: 1 },
});
