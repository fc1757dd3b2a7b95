import type { ComponentRef, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '../styles/theme';
import { textStyles, type TextVariant } from '../styles/typography';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

export type TextInputProps = NativeTextInputProps & { ref?: Ref<TextInputHandle>; textVariant?: TextVariant };

/** The platform's text input in the theme's type and colours, without a frame or label. */
export function TextInput({ textVariant = 'body', style, ...inputProps }: TextInputProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const { fontFamily, fontSize, lineHeight } = textStyles[textVariant];
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={scheme}
      {...inputProps}
      // A line height shifts the text of a single-line input off centre on iOS.
      style={[styles.input, { fontFamily, fontSize }, inputProps.multiline && { lineHeight }, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: { minWidth: 0, padding: 0, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
}));
