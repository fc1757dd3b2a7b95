import { StyleSheet, View } from 'react-native';

import type { WeekDay } from '../../../../entities/appointments/weekLayout';
import { formatLongDate, getDateParts, type DayKey } from '../../../../entities/dates';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radius, spacing } from '../../../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { DayNumber } from '../DayNumber';
import { AppointmentBlock } from './AppointmentBlock';
import type { GridScale } from './gridMetrics';

type Props = {
  days: WeekDay[];
  scale: GridScale;
  today: DayKey;
  nowMs: number;
  onOpenDay: (day: DayKey) => void;
  onOpenAppointment: (appointmentId: string) => void;
};

const FULL_DAY_BLOCK_HEIGHT = 38;

/** The day names, each above its entries of 24 hours or more. */
export function WeekHeader({ days, scale, today, nowMs, onOpenDay, onOpenAppointment }: Props) {
  return (
    <View style={[styles.header, { paddingLeft: scale.gutterWidth }]}>
      {days.map(({ day, fullDayEntries }) => {
        const { shortWeekdayName, dayOfMonth } = getDateParts(day);
        return (
          <View key={day} style={styles.column}>
            <Touchable aria-label={formatLongDate(day, today)} onPress={() => onOpenDay(day)} style={styles.day}>
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {shortWeekdayName}
              </Text>
              <DayNumber dayOfMonth={dayOfMonth} appearance={day === today ? 'selectedToday' : 'strong'} />
            </Touchable>
            {fullDayEntries.map((entry) => (
              <AppointmentBlock
                key={entry.id}
                entry={entry}
                nowMs={nowMs}
                height={FULL_DAY_BLOCK_HEIGHT * scale.fontScale}
                width={scale.dayWidth}
                onOpen={onOpenAppointment}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingBottom: spacing.xs },
  column: { flex: 1, gap: 2, paddingHorizontal: 1 },
  day: { alignItems: 'center', gap: 1, paddingVertical: 2, borderRadius: radius.control },
});
