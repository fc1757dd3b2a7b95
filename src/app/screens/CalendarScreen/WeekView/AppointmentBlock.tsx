import { StyleSheet, type ViewStyle } from 'react-native';

import { isAttended, type CalendarEntry } from '../../../../entities/appointments/calendarEntries';
import { formatPlace } from '../../../../entities/appointments/formatting';
import { listStatusLabels } from '../../../../entities/appointments/statusLabels';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCompactFontScale } from '../../../hooks/useCompactFontScale';
import { radius, spacing } from '../../../styles/metrics';
import { useTheme, type Theme } from '../../../styles/theme';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '../../../styles/typography';
import { describeEntry } from '../describeEntry';

type Props = {
  entry: CalendarEntry;
  nowMs: number;
  height: number;
  isNarrow: boolean;
  onOpen: (appointmentId: string) => void;
};

const VERTICAL_PADDING = 4;
const LINE_HEIGHT = textStyles.micro.lineHeight;

function getBlockColors(entry: CalendarEntry, isUnanswered: boolean, { colors, getSwatch }: Theme): ViewStyle {
  const { marker, fill } = getSwatch(entry.title);
  if (!isAttended(entry)) return { backgroundColor: colors.field };
  if (isUnanswered)
    return { backgroundColor: colors.background, borderWidth: 1, borderStyle: 'dashed', borderColor: marker };
  return { backgroundColor: fill };
}

export function AppointmentBlock({ entry, nowMs, height, isNarrow, onOpen }: Props) {
  const theme = useTheme();
  const lineCount = Math.max(1, Math.floor((height - 2 * VERTICAL_PADDING) / (LINE_HEIGHT * useCompactFontScale())));
  const statusLabels = listStatusLabels(entry, nowMs);
  const [statusLabel] = statusLabels;
  const place = isAttended(entry) ? formatPlace(entry) : undefined;

  // The status word takes the second line of a short block; the place needs two lines left for the title.
  const statusLineCount = statusLabel && lineCount >= 2 ? 1 : 0;
  const placeLineCount = place && lineCount - statusLineCount >= 3 ? 1 : 0;
  const textProps = {
    color: isAttended(entry) ? 'text' : 'textSecondary',
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;

  return (
    <Touchable
      aria-label={describeEntry(entry, nowMs)}
      onPress={() => onOpen(entry.id)}
      style={[
        styles.block,
        isNarrow && styles.narrow,
        { height },
        getBlockColors(entry, statusLabels.includes('Reply'), theme),
      ]}
    >
      <Text
        {...textProps}
        variant={isNarrow ? 'micro' : 'caption'}
        weight="semibold"
        numberOfLines={lineCount - statusLineCount - placeLineCount}
        style={[styles.title, entry.status === 'cancelled' && styles.cancelled]}
      >
        {entry.title}
      </Text>
      {placeLineCount > 0 && (
        <Text {...textProps} variant="micro" weight="regular" numberOfLines={1}>
          {place}
        </Text>
      )}
      {statusLineCount > 0 && (
        <Text {...textProps} variant="micro" weight={statusLabel === 'Changed' ? 'bold' : 'regular'} numberOfLines={1}>
          {statusLabel}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    gap: 1,
    paddingLeft: spacing.xs,
    paddingRight: 1,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: radius.tag,
  },
  narrow: { paddingLeft: 2, paddingRight: 0 },
  title: { lineHeight: LINE_HEIGHT },
  cancelled: { textDecorationLine: 'line-through' },
});
