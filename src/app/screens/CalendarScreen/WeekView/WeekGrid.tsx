import { useEffect, useRef, type ComponentRef } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { getFirstBusyHour, type WeekLayout } from '../../../../entities/appointments/weekLayout';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import { Text } from '../../../components/Text';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { spacing } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { DayColumn } from './DayColumn';
import type { GridScale } from './gridMetrics';

type Props = {
  layout: WeekLayout;
  scale: GridScale;
  nowMs: number;
  onOpenAppointment: (appointmentId: string) => void;
  onCreate: ((start: Date) => void) | undefined;
};

const TOP_INSET = spacing.lg;

export function WeekGrid({ layout, scale, nowMs, onOpenAppointment, onCreate }: Props) {
  const styles = useStyles();
  const refreshProps = usePullToRefresh();
  const { days, startHour, endHour } = layout;
  const { gutterWidth, fontScale } = scale;

  // An overnight entry extends the grid to midnight; the view still opens where the days begin.
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const initialOffset = (getFirstBusyHour(layout) - startHour) * scale.hourHeight;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: initialOffset, animated: false });
  }, [initialOffset, startHour]);

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={styles.content}
    >
      <View aria-hidden style={styles.hourLines}>
        {[...scale.hours, endHour].map((hour, index) => (
          <View key={hour} style={[styles.hourLine, { top: index * scale.hourHeight, left: gutterWidth }]}>
            <Text
              variant="micro"
              weight="regular"
              color="textSecondary"
              align="right"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={[styles.hourLabel, { left: -gutterWidth, top: -7 * fontScale, width: gutterWidth }]}
            >
              {String(hour).padStart(2, '0')}
            </Text>
          </View>
        ))}
      </View>
      <View style={[styles.columns, { marginLeft: gutterWidth }]}>
        {days.map((weekDay, index) => (
          <View key={index} style={styles.column}>
            <DayColumn
              weekDay={weekDay}
              scale={scale}
              nowMs={nowMs}
              onOpenAppointment={onOpenAppointment}
              onCreate={onCreate}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  hourLines: { position: 'absolute', top: TOP_INSET, left: 0, right: 0 },
  hourLine: { position: 'absolute', right: 0, height: 1, backgroundColor: colors.divider },
  hourLabel: { position: 'absolute', paddingRight: 6 },
  columns: { flexGrow: 1, flexDirection: 'row' },
  column: {
    flex: 1,
    paddingTop: TOP_INSET,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
}));
