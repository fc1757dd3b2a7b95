import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../styles/colors';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, radius, spacing } from '../styles/metrics';
import { useFieldColor } from '../styles/surface';
import { useTheme } from '../styles/theme';
import { Icon, type IconSource } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'filled' | 'tonal' | 'neutral' | 'danger' | 'text' | 'dangerText';

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconSource;
  /** A smaller button for headers and cards, with the same touch target. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  submitting?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const COMPACT_HEIGHT = 36;

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  filled: 'onAccent',
  tonal: 'onAccentContainer',
  neutral: 'text',
  danger: 'onDanger',
  text: 'accent',
  dangerText: 'danger',
};

/** Built on Paper's ripple instead of its Button, which truncates the label at large text sizes. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  compact = false,
  submitting = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const { colors } = useTheme();
  const backgroundColor = {
    filled: colors.accent,
    tonal: colors.accentContainer,
    neutral: useFieldColor(),
    danger: colors.danger,
    text: undefined,
    dangerText: undefined,
  }[variant];
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={submitting}
      disabled={disabled || submitting}
      hitSlop={compact ? (MIN_TOUCH_TARGET - COMPACT_HEIGHT) / 2 : undefined}
      onPress={() => onPress()}
      style={[styles.button, compact && styles.compact, disabled && styles.disabled, { backgroundColor }, style]}
    >
      {submitting && <Spinner size={18} color={labelColor} />}
      {icon && !submitting && <Icon source={icon} size={compact ? 18 : 22} color={labelColor} />}
      <Text
        variant={compact ? 'secondary' : 'bodyStrong'}
        weight="semibold"
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: COMPACT_HEIGHT, gap: 6, paddingHorizontal: 14, paddingVertical: spacing.xs },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
