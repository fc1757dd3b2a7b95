import UntilIcon from '@material-symbols/svg-400/rounded/event.svg';
import { useState } from 'react';
import { View } from 'react-native';

import { createSeries, listSeriesDays } from '../../../../entities/appointmentEditor/series';
import type { Series } from '../../../../entities/appointments/appointment';
import { DAYS_PER_WEEK, formatShortDate, getWeekdayName, toDayKey } from '../../../../entities/dates';
import { formatCount } from '../../../../entities/text';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { radius } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { DateSheet } from './DateSheet';
import { PickerGrid } from './PickerGrid';

type RuleProps = { start: number; series: Series; error: string | undefined; onChange: (series: Series) => void };

type Props = Pick<RuleProps, 'start' | 'error'> & {
  visible: boolean;
  series: Series | null;
  onChange: (series: Series | null) => void;
  onClose: () => void;
};

/** The index is the interval in weeks. */
const INTERVAL_LABELS = ['Never', 'Weekly', 'Fortnightly'];
const INTERVAL_OPTIONS = INTERVAL_LABELS.map((label, index) => ({ value: String(index), label }));
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function getIntervalLabel(series: Series | null): string | undefined {
  return INTERVAL_LABELS[series?.intervalWeeks ?? 0];
}

export function RepeatSheet({ start, series, error, onChange, ...sheetProps }: Props) {
  function selectInterval(intervalWeeks: number): void {
    onChange(intervalWeeks === 0 ? null : { ...(series ?? createSeries(start)), intervalWeeks });
  }

  return (
    <BottomSheet {...sheetProps} title="Repeat" footer={<Button label="Done" onPress={sheetProps.onClose} />}>
      <SegmentedControl
        options={INTERVAL_OPTIONS}
        value={String(series?.intervalWeeks ?? 0)}
        onChange={(value) => selectInterval(Number(value))}
      />
      {series && <RuleFields start={start} series={series} error={error} onChange={onChange} />}
    </BottomSheet>
  );
}

function RuleFields({ start, series, error, onChange }: RuleProps) {
  const styles = useStyles();
  const now = useNow();
  const [isChoosingUntil, setIsChoosingUntil] = useState(false);
  const days = listSeriesDays(start, series);
  const [firstDay] = days;
  const weekdayCells = WEEKDAYS.map((weekday) => {
    const selected = series.weekdays.includes(weekday);
    const weekdays = WEEKDAYS.filter((other) => (other === weekday ? !selected : series.weekdays.includes(other)));
    return {
      role: 'checkbox' as const,
      text: getWeekdayName(weekday).slice(0, 2),
      accessibilityLabel: getWeekdayName(weekday),
      selected,
      onPress: () => onChange({ ...series, weekdays }),
    };
  });

  return (
    <>
      <PickerGrid title="On" columnCount={DAYS_PER_WEEK} cells={weekdayCells} />
      <View style={styles.untilRow}>
        <ListRow
          icon={UntilIcon}
          title="Until"
          value={formatShortDate(series.until, now)}
          onPress={() => setIsChoosingUntil(true)}
        />
        <DateSheet
          visible={isChoosingUntil}
          title="Repeat until"
          day={series.until}
          minDay={toDayKey(start)}
          onSelect={(until) => onChange({ ...series, until })}
          onClose={() => setIsChoosingUntil(false)}
        />
      </View>
      <FieldError message={error} />
      {!error && !!firstDay && (
        <Text variant="secondary" color="textSecondary">
          {formatCount(days.length, 'appointment')}, starting {formatShortDate(firstDay, now)}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  untilRow: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.track },
}));
