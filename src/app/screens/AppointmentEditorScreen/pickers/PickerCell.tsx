import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../styles/colors';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, radius } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';

type Props = {
  text: string;
  accessibilityLabel: string;
  selected: boolean;
  role?: AccessibilityProps['role'];
  color?: ColorName;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** One choice in a grid of days, hours, minutes or weekdays. */
export function PickerCell({
  text,
  accessibilityLabel,
  selected,
  role = 'radio',
  color = 'text',
  disabled = false,
  onPress,
  style,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.cell, style, selected && styles.selected, disabled && styles.disabled]}
    >
      <Text
        color={selected ? 'onAccent' : color}
        weight={selected || color === 'accent' ? 'semibold' : 'regular'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { minHeight: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: DISABLED_OPACITY },
}));
