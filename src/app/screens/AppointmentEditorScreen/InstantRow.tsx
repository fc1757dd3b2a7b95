import { View } from 'react-native';

import { replaceDay } from '../../../entities/appointmentEditor/values';
import { formatShortDate, formatTime, getInstantOnDay, getMinuteOfDay, toDayKey } from '../../../entities/dates';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/useNow';
import { MIN_TOUCH_TARGET, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { DateSheet } from './pickers/DateSheet';
import { TimeSheet } from './pickers/TimeSheet';
import { useOpenSheet } from './useOpenSheet';

type Props = {
  label: string;
  instant: number;
  invalid?: boolean;
  /** Shown below the time in its sheet. */
  timeHint?: string;
  onChange: (instant: number) => void;
};

const BUTTON_HEIGHT = 36;

export function InstantRow({ label, instant, invalid = false, timeHint, onChange }: Props) {
  const styles = useStyles();
  const now = useNow();
  const sheet = useOpenSheet<'date' | 'time'>();
  const day = toDayKey(instant);

  const renderButton = (part: 'date' | 'time', text: string) => (
    <Touchable
      aria-label={`${label} ${part}, ${text}`}
      hitSlop={{ top: (MIN_TOUCH_TARGET - BUTTON_HEIGHT) / 2, bottom: (MIN_TOUCH_TARGET - BUTTON_HEIGHT) / 2 }}
      onPress={() => sheet.open(part)}
      style={[styles.button, invalid && styles.invalidButton]}
    >
      <Text color={invalid ? 'danger' : 'text'} style={styles.buttonText}>
        {text}
      </Text>
    </Touchable>
  );

  return (
    <>
      <View style={styles.row}>
        <Text style={styles.label}>{label}</Text>
        <View style={styles.buttons}>
          {renderButton('date', formatShortDate(instant, now))}
          {renderButton('time', formatTime(instant))}
        </View>
      </View>
      <DateSheet
        visible={sheet.name === 'date'}
        title={`${label} date`}
        day={day}
        onSelect={(selectedDay) => onChange(replaceDay(instant, selectedDay))}
        onClose={sheet.close}
      />
      <TimeSheet
        visible={sheet.name === 'time'}
        title={`${label} time`}
        minuteOfDay={getMinuteOfDay(instant)}
        hint={timeHint}
        invalid={invalid}
        onChange={(minuteOfDay) => onChange(getInstantOnDay(day, minuteOfDay).getTime())}
        onClose={sheet.close}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexGrow: 1 },
  buttons: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    minHeight: BUTTON_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: 9,
    backgroundColor: colors.track,
  },
  buttonText: { fontVariant: ['tabular-nums'] },
  invalidButton: { backgroundColor: colors.dangerContainer },
}));
