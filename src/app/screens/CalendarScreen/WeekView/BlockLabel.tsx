import { StyleSheet, View } from 'react-native';

import { isAttended, type CalendarEntry } from '../../../../entities/appointments/calendarEntries';
import { formatPlace } from '../../../../entities/appointments/formatting';
import type { StatusLabel } from '../../../../entities/appointments/statusLabels';
import { Text } from '../../../components/Text';
import { useCompactFontScale } from '../../../hooks/useCompactFontScale';
import { spacing } from '../../../styles/metrics';
import { textStyles } from '../../../styles/typography';

type Props = { entry: CalendarEntry; statusLabel: StatusLabel | undefined; width: number; height: number };

const LINE_HEIGHT = textStyles.micro.lineHeight;
/** Block widths at normal text size: below the first the title is smaller, below the second it runs downwards. */
const MIN_REGULAR_WIDTH = 64;
const MIN_HORIZONTAL_WIDTH = 38;
const MAX_PLACE_LINE_COUNT = 2;
/** Larger text would break ordinary words in a day's column. The day list shows the same entries at full size. */
const MAX_FONT_SCALE = 1.15;
/** The statuses that a block's colour, outline or strike-through does not show. */
const TEXT_ONLY_STATUSES: StatusLabel[] = ['Not sent', 'Pending', 'Changed'];

/** Fills a block of the given size with as much of title, place and status as fits in whole lines. */
export function BlockLabel({ entry, statusLabel, width, height }: Props) {
  const fontScale = Math.min(useCompactFontScale(), MAX_FONT_SCALE);
  const isNarrow = width < MIN_REGULAR_WIDTH * fontScale;
  const isRotated = width < MIN_HORIZONTAL_WIDTH * fontScale && height > width;
  const textHeight = isRotated ? width : height - 2 * spacing.xs;
  const lineCount = Math.max(1, Math.floor(textHeight / (LINE_HEIGHT * fontScale)));

  const place = isAttended(entry) ? formatPlace(entry) : undefined;
  const statusLineCount = statusLabel && lineCount >= 2 ? 1 : 0;
  const hasStatusPrefix = statusLabel && statusLineCount === 0 && TEXT_ONLY_STATUSES.includes(statusLabel);
  // A rotated title is cut off instead of wrapped, because its lines would be read from right to left.
  const minTitleLineCount = isRotated ? 1 : 2;
  const spareLineCount = Math.max(0, lineCount - statusLineCount - minTitleLineCount);
  const placeLineCount = place ? Math.min(spareLineCount, MAX_PLACE_LINE_COUNT) : 0;
  const textProps = {
    color: isAttended(entry) ? 'text' : 'textSecondary',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  const rotatedFrame = { width: height, height: width, left: (width - height) / 2, top: (height - width) / 2 };

  return (
    <View style={isRotated ? [styles.rotated, rotatedFrame] : [styles.label, isNarrow && styles.narrow]}>
      <Text
        {...textProps}
        variant={isNarrow ? 'micro' : 'caption'}
        weight="semibold"
        numberOfLines={isRotated ? 1 : lineCount - statusLineCount - placeLineCount}
        style={[styles.title, entry.status === 'cancelled' && styles.cancelled]}
      >
        {hasStatusPrefix ? `${statusLabel}: ${entry.title}` : entry.title}
      </Text>
      {placeLineCount > 0 && (
        <Text {...textProps} variant="micro" weight="regular" numberOfLines={placeLineCount}>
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
  rotated: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    transform: [{ rotate: '90deg' }],
  },
  title: { lineHeight: LINE_HEIGHT },
  cancelled: { textDecorationLine: 'line-through' },
});
