import PreviousIcon from '@material-symbols/svg-400/rounded/chevron_left.svg';
import NextIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { addMonths, getDateParts, type DayKey } from '../../../entities/dates';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/metrics';

type MonthButtonsProps = { month: DayKey; onSelect: (monthStart: DayKey) => void };

type Props = MonthButtonsProps & { visible: boolean; onClose: () => void };

const MONTHS_PER_YEAR = 12;

/** Jumps to any month, and is the alternative to swiping. */
export function MonthPickerSheet({ visible, month, onSelect, onClose }: Props) {
  return (
    <BottomSheet visible={visible} title="Go to month" onClose={onClose}>
      <MonthButtons
        month={month}
        onSelect={(monthStart) => {
          onSelect(monthStart);
          onClose();
        }}
      />
    </BottomSheet>
  );
}

function MonthButtons({ month, onSelect }: MonthButtonsProps) {
  const [year, setYear] = useState(getDateParts(month).year);
  const monthStarts = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(`${year}-01-01`, index));
  return (
    <View style={styles.buttons}>
      <View style={styles.yearRow}>
        <IconButton icon={PreviousIcon} label="Previous year" onPress={() => setYear(year - 1)} />
        <Text variant="headline">{year}</Text>
        <IconButton icon={NextIcon} label="Next year" onPress={() => setYear(year + 1)} />
      </View>
      {monthStarts.map((monthStart) => {
        const { monthName, shortMonthName } = getDateParts(monthStart);
        return (
          <Button
            key={monthStart}
            label={shortMonthName}
            accessibilityLabel={`${monthName} ${year}`}
            variant={monthStart === month ? 'filled' : 'neutral'}
            onPress={() => onSelect(monthStart)}
            style={styles.month}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  yearRow: { width: '100%', flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 0 },
});
