import { useNavigation, type RouteProp } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonthStart, getWeekStart, toDayKey, type DayKey } from '../../../entities/dates';
import { isEmployee } from '../../../entities/people';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { ErrorState } from '../../components/ErrorState';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { useCalendarEntries } from '../../hooks/useAppointments';
import { useHasSynced } from '../../hooks/useCache';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { usePreference } from '../../hooks/usePreference';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { TabParams } from '../../navigation/types';
import { CalendarHeader } from './CalendarHeader';
import { FailedWrites } from './FailedWrites';
import { MonthView } from './MonthView';
import { RetainedView } from './RetainedView';
import { TodayButton } from './TodayButton';
import { useDaySelection } from './useDaySelection';
import { WeekView } from './WeekView';

type Props = { route: RouteProp<TabParams, 'Calendar'> };

export function CalendarScreen({ route }: Props) {
  const navigation = useNavigation();
  const canCreate = isEmployee(useCurrentUser().role);
  const entries = useCalendarEntries();
  const isLoading = !useHasSynced();
  const isOnline = useIsOnline();
  const { refreshing, onRefresh } = usePullToRefresh();
  const nowMs = useNow().getTime();
  const selection = useDaySelection(toDayKey(nowMs));
  const [view, setView] = usePreference('calendarView');

  const { today, selectedDay, selectDay } = selection;
  const selectRequestedDay = useEffectEvent(selectDay);
  useEffect(() => {
    if (route.params?.day) selectRequestedDay(route.params.day);
  }, [route.params]);

  const isTodayShown = view === 'month' ? selectedDay === today : getWeekStart(selectedDay) === getWeekStart(today);
  const openAppointment = useCallback(
    (appointmentId: string) => navigation.navigate('AppointmentDetail', { appointmentId }),
    [navigation],
  );
  const openDay = useCallback(
    (day: DayKey) => {
      selectDay(day);
      setView('month');
    },
    [selectDay, setView],
  );
  const openEditorAt = useCallback(
    (start: Date) => navigation.navigate('AppointmentEditor', { start: start.toISOString() }),
    [navigation],
  );
  const selectToday = useCallback(() => selectDay(today), [selectDay, today]);
  const viewProps = { entries, selection, nowMs, isLoading, onOpenAppointment: openAppointment };

  function renderView() {
    if (isLoading && !isOnline) {
      return (
        <ErrorState
          title="Your calendar did not load"
          message="Check your connection."
          onRetry={onRefresh}
          retrying={refreshing}
        />
      );
    }
    return (
      <>
        <RetainedView visible={view === 'month'}>
          <MonthView {...viewProps} />
        </RetainedView>
        <RetainedView visible={view === 'week'}>
          <WeekView {...viewProps} onOpenDay={openDay} onCreate={canCreate ? openEditorAt : undefined} />
        </RetainedView>
      </>
    );
  }

  return (
    <Screen hasTabBar>
      <CalendarHeader
        month={getMonthStart(selectedDay)}
        view={view}
        onSelectMonth={selection.selectMonth}
        onChangeView={setView}
      />
      <ConnectedOfflineBanner />
      <FailedWrites />
      <View style={styles.content}>
        {renderView()}
        {!isTodayShown && <TodayButton onPress={selectToday} />}
        {canCreate && (
          <FloatingButton
            label="New appointment"
            onPress={() => navigation.navigate('AppointmentEditor', { day: selectedDay })}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
