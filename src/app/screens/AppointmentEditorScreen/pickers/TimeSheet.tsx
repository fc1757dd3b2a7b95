import LaterIcon from '@material-symbols/svg-400/rounded/add.svg';
import EarlierIcon from '@material-symbols/svg-400/rounded/remove.svg';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatMinuteOfDay, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../../entities/dates';
import { formatCount } from '../../../../entities/text';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { PickerGrid } from './PickerGrid';

type Props = {
  visible: boolean;
  title: string;
  minuteOfDay: number;
  hint: string | undefined;
  invalid: boolean;
  onChange: (minuteOfDay: number) => void;
  onClose: () => void;
};

const COLUMN_COUNT = 6;
/** In a lower window the grids have no titles, so that every cell is visible without scrolling. */
const MIN_WINDOW_HEIGHT_FOR_TITLES = 640;
const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

const padNumber = (value: number) => String(value).padStart(2, '0');

/** Any time in steps of five minutes takes two taps. The stepper reaches the minutes between. */
export function TimeSheet({ minuteOfDay, hint, invalid, onChange, ...sheetProps }: Props) {
  const hasTitles = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_TITLES;
  const selectedHour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const selectedMinute = minuteOfDay % MINUTES_PER_HOUR;
  const hourCells = HOURS.map((hour) => ({
    text: padNumber(hour),
    accessibilityLabel: `${hour} o’clock`,
    selected: hour === selectedHour,
    onPress: () => onChange(hour * MINUTES_PER_HOUR + selectedMinute),
  }));
  const minuteCells = MINUTES.map((minute) => ({
    text: `:${padNumber(minute)}`,
    accessibilityLabel: formatCount(minute, 'minute'),
    selected: minute === selectedMinute,
    onPress: () => onChange(selectedHour * MINUTES_PER_HOUR + minute),
  }));

  return (
    <BottomSheet {...sheetProps} footer={<Button label="Done" onPress={sheetProps.onClose} />}>
      <View style={styles.stepper}>
        <IconButton
          icon={EarlierIcon}
          label="One minute earlier"
          variant="neutral"
          disabled={minuteOfDay === 0}
          onPress={() => onChange(minuteOfDay - 1)}
        />
        <View aria-live="polite" style={styles.time}>
          <Text variant="largeTitle" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatMinuteOfDay(minuteOfDay)}
          </Text>
          {!!hint && (
            <Text variant="secondary" color={invalid ? 'danger' : 'textSecondary'} align="center">
              {hint}
            </Text>
          )}
        </View>
        <IconButton
          icon={LaterIcon}
          label="One minute later"
          variant="neutral"
          disabled={minuteOfDay === MINUTES_PER_DAY - 1}
          onPress={() => onChange(minuteOfDay + 1)}
        />
      </View>
      <PickerGrid title={hasTitles ? 'Hour' : undefined} columnCount={COLUMN_COUNT} cells={hourCells} />
      <PickerGrid title={hasTitles ? 'Minute' : undefined} columnCount={COLUMN_COUNT} cells={minuteCells} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1 },
});
