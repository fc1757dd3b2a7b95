import { StyleSheet, View } from 'react-native';

import { radius } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { toneColors, type Tone } from '../styles/tones';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import { Text } from './Text';

type Props = { label: string; tone?: Tone };

/** A status word, such as "Changed" or "Staff". */
export function Tag({ label, tone = 'neutral' }: Props) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      <Text variant="caption" weight="semibold" color={foreground} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: radius.tag },
});
