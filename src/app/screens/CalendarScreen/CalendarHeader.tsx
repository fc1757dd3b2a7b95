import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getDateParts, type DayKey } from '../../../entities/dates';
import { NotificationBell } from '../../components/NotificationBell';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCompactFontScale } from '../../hooks/useCompactFontScale';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { MonthPickerSheet } from './MonthPickerSheet';

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
] as const;

type CalendarView = (typeof VIEW_OPTIONS)[number]['value'];

type Props = {
  month: DayKey;
  view: CalendarView;
  onSelectMonth: (monthStart: DayKey) => void;
  onChangeView: (view: CalendarView) => void;
};

/** At normal text size: the header's width without the month name, and an upper estimate for each of its letters. */
const FIXED_WIDTH = 264;
const LETTER_WIDTH = 14;

export const CalendarHeader = memo(function CalendarHeader({ month, view, onSelectMonth, onChangeView }: Props) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { year, monthName, shortMonthName } = getDateParts(month);
  useAnnouncement(`${monthName} ${year}`);
  const hasRoomForFullName =
    useWindowDimensions().width / useCompactFontScale() >= FIXED_WIDTH + monthName.length * LETTER_WIDTH;

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${monthName} ${year}`}
        accessibilityHint="Choose another month"
        onPress={() => setIsPickerOpen(true)}
        style={styles.title}
      >
        <Text variant="largeTitle" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {hasRoomForFullName ? monthName : shortMonthName}{' '}
          <Text variant="largeTitle" weight="regular" color="textSecondary">
            {year}
          </Text>
        </Text>
      </Touchable>
      <View style={styles.controls}>
        <SegmentedControl compact options={VIEW_OPTIONS} value={view} onChange={onChangeView} />
        <NotificationBell />
      </View>
      <MonthPickerSheet
        visible={isPickerOpen}
        month={month}
        onSelect={onSelectMonth}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  controls: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
});
