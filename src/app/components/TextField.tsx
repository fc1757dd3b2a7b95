import VisibilityIcon from '@material-symbols/svg-400/rounded/visibility.svg';
import VisibilityOffIcon from '@material-symbols/svg-400/rounded/visibility_off.svg';
import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing } from '../styles/metrics';
import { useFieldColor } from '../styles/surface';
import { createThemedStyles } from '../styles/theme';
import { FieldError } from './FieldError';
import { Icon, type IconSource } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

type Props = Omit<TextInputProps, 'style'> & {
  label: string;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  icon?: IconSource;
  /** `row` has no frame and shows the label as its placeholder, for use inside a `ListSection`. */
  variant?: 'framed' | 'row';
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  error,
  hint,
  icon,
  variant = 'framed',
  secureTextEntry,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const styles = useStyles();
  const backgroundColor = useFieldColor();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isFramed = variant === 'framed';
  const frameStyle = [styles.frame, { backgroundColor }, isFocused && styles.focused, !!error && styles.invalid];
  const messageStyle = isFramed ? styles.framedMessage : styles.rowMessage;

  return (
    <View style={style}>
      {isFramed && (
        <Text aria-hidden variant="label" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      )}
      <View style={[styles.field, isFramed && frameStyle]}>
        {icon && <Icon source={icon} size={22} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholder={isFramed ? undefined : label}
          {...(secureTextEntry && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, !isFramed && styles.rowInput, inputProps.multiline && styles.multilineInput]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? VisibilityOffIcon : VisibilityIcon}
            label={isRevealed ? 'Hide password' : 'Show password'}
            color="textSecondary"
            size={22}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={error} style={messageStyle} />
      {!!hint && !error && (
        <Text variant="secondary" color="textSecondary" style={messageStyle}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { marginBottom: 6 },
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  frame: {
    gap: spacing.sm,
    paddingLeft: 13,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: MIN_TOUCH_TARGET, paddingVertical: spacing.md, paddingRight: spacing.md },
  rowInput: { minHeight: 52, paddingVertical: 14 },
  multilineInput: { minHeight: 104, textAlignVertical: 'top' },
  framedMessage: { marginTop: spacing.sm },
  rowMessage: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
