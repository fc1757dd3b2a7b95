import { StyleSheet, View } from 'react-native';

import { isAttended, type CalendarEntry } from '../../../../entities/appointments/calendarEntries';
import { formatPlace } from '../../../../entities/appointments/formatting';
import type { StatusLabel } from '../../../../entities/appointments/statusLabels';
import { Text } from '../../../components/Text';
import { useCompactFontScale } from '../../../hooks/useCompactFontScale';
import { spacing } from '../../../styles/metrics';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '../../../styles/typography';

type Props = { entry: CalendarEntry; statusLabel: StatusLabel | undefined; width: number; height: number };

const LINE_HEIGHT = textStyles.micro.lineHeight;
/** Block widths at normal text size: below the first the title is smaller, below the second it runs downwards. */
const MIN_REGULAR_WIDTH = 64;
const MIN_HORIZONTAL_WIDTH = 38;

/** Fills a block of the given size with as much of title, place and status as fits in whole lines. */
export function BlockLabel({ entry, statusLabel, width, height }: Props) {
  const fontScale = useCompactFontScale();
  const isNarrow = width < MIN_REGULAR_WIDTH * fontScale;
  const isRotated = width < MIN_HORIZONTAL_WIDTH * fontScale && height > width;
  const textHeight = isRotated ? width : height - 2 * spacing.xs;
  const lineCount = Math.max(1, Math.floor(textHeight / (LINE_HEIGHT * fontScale)));

  // The status word takes the second line of a short block; the place needs two lines left for the title.
  const place = isAttended(entry) ? formatPlace(entry) : undefined;
  const statusLineCount = statusLabel && lineCount >= 2 ? 1 : 0;
  const placeLineCount = place && lineCount - statusLineCount >= 3 ? 1 : 0;
  const textProps = {
    color: isAttended(entry) ? 'text' : 'textSecondary',
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;
  const rotatedFrame = { width: height, height: width, left: (width - height) / 2, top: (height - width) / 2 };

  return (
    <View style={isRotated ? [styles.rotated, rotatedFrame] : [styles.label, isNarrow && styles.narrow]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  label: { gap: 1, paddingLeft: spacing.xs, paddingTop: spacing.xs },
  narrow: { paddingLeft: 3 },
  rotated: { position: 'absolute', justifyContent: 'center', paddingLeft: 5, transform: [{ rotate: '90deg' }] },
  title: { lineHeight: LINE_HEIGHT },
  cancelled: { textDecorationLine: 'line-through' },
});
