import { Pressable, View } from 'react-native';

import { listFreeSlots, type WeekDay } from '../../../../entities/appointments/weekLayout';
import {
  formatLongDate,
  formatMinuteOfDay,
  getInstantOnDay,
  getMinuteOfDay,
  toDayKey,
} from '../../../../entities/dates';
import { radius } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { AppointmentBlock } from './AppointmentBlock';
import { getMinuteOffset, getRangeFrame, type GridScale } from './gridMetrics';

type Props = {
  weekDay: WeekDay;
  scale: GridScale;
  nowMs: number;
  onOpenAppointment: (appointmentId: string) => void;
  onCreate: ((start: Date) => void) | undefined;
};

const BLOCK_GAP = 2;

export function DayColumn({ weekDay: { day, blocks }, scale, nowMs, onOpenAppointment, onCreate }: Props) {
  const styles = useStyles();
  const height = scale.hours.length * scale.hourHeight;
  const nowOffset = getMinuteOffset(scale, getMinuteOfDay(nowMs));
  const isNowVisible = day === toDayKey(nowMs) && nowOffset >= 0 && nowOffset <= height;
  const dateLabel = formatLongDate(day, nowMs);

  return (
    <View style={{ height }}>
      {onCreate &&
        listFreeSlots(blocks, scale.hours).map((slot) => (
          <Pressable
            key={slot.startMinute}
            role="button"
            aria-label={`Add at ${formatMinuteOfDay(slot.startMinute)} on ${dateLabel}`}
            onPress={() => onCreate(getInstantOnDay(day, slot.startMinute))}
            style={({ pressed }) => [styles.slot, getRangeFrame(scale, slot), pressed && styles.pressedSlot]}
          />
        ))}
      {blocks.map(({ entry, columnIndex, columnCount, ...range }, index) => {
        const frame = getRangeFrame(scale, range);
        return (
          <View
            key={index}
            style={[
              styles.block,
              {
                top: frame.top + BLOCK_GAP,
                left: `${(100 * columnIndex) / columnCount}%`,
                width: `${100 / columnCount}%`,
              },
            ]}
          >
            <AppointmentBlock
              entry={entry}
              nowMs={nowMs}
              height={frame.height - BLOCK_GAP - 1}
              width={scale.dayWidth / columnCount - BLOCK_GAP}
              onOpen={onOpenAppointment}
            />
          </View>
        );
      })}
      {isNowVisible && (
        <View testID="now-line" style={[styles.nowLine, { top: nowOffset }]}>
          <View style={styles.nowDot} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slot: { position: 'absolute', left: 0, right: 0, borderRadius: radius.tag },
  pressedSlot: { backgroundColor: colors.accentContainer },
  block: { position: 'absolute', paddingHorizontal: 1 },
  nowLine: { position: 'absolute', left: 0, right: 0, height: 2, backgroundColor: colors.badge, pointerEvents: 'none' },
  nowDot: {
    position: 'absolute',
    top: -3,
    left: -4,
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.badge,
  },
}));
