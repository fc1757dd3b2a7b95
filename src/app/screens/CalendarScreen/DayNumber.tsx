import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { ColorName } from '../../styles/colors';
import { radius } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { MAX_COMPACT_FONT_SCALE, type FontWeight } from '../../styles/typography';

const APPEARANCES = {
  selectedToday: { color: 'onAccent', weight: 'semibold', disc: 'accent' },
  selected: { color: 'background', weight: 'semibold', disc: 'text' },
  today: { color: 'accent', weight: 'bold' },
  strong: { color: 'text', weight: 'semibold' },
  regular: { color: 'text', weight: 'regular' },
  muted: { color: 'textSecondary', weight: 'regular' },
} satisfies Record<string, Appearance>;

type Appearance = { color: ColorName; weight: FontWeight; disc?: ColorName };

export type DayAppearance = keyof typeof APPEARANCES;

type Props = { dayOfMonth: number; appearance: DayAppearance };

const DISC_SIZE = 32;

export function DayNumber({ dayOfMonth, appearance }: Props) {
  const { colors } = useTheme();
  const { color, weight, disc }: Appearance = APPEARANCES[appearance];
  return (
    <View style={[styles.disc, { backgroundColor: disc && colors[disc] }]}>
      <Text color={color} weight={weight} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {dayOfMonth}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
