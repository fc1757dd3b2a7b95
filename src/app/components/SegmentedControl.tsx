import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, radius, shadows } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import { Text } from './Text';

type Props<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment to its label instead of sharing the available width equally. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Each segment is a full-height touch target; the slimmer track is drawn behind them. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  compact = false,
  style,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.control, style]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.segment, !compact && styles.equalSegment, pressed && styles.pressed]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  segment: { minHeight: MIN_TOUCH_TARGET, paddingVertical: 9 },
  equalSegment: { flex: 1 },
  pressed: { opacity: 0.6 },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 9, borderRadius: 9 },
  selectedThumb: { backgroundColor: colors.raised, boxShadow: shadows.raised },
}));
