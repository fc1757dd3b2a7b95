import type { ReactNode, Ref } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '../styles/metrics';

type Props = { children: ReactNode; contentStyle?: StyleProp<ViewStyle>; ref?: Ref<KeyboardAwareScrollViewRef> };

/** Leaves room for the error message below the focused field. */
const KEYBOARD_OFFSET = 72;

/** A padded column that keeps the focused field above the keyboard. Also suits grouped lists. */
export function FormScrollView({ children, contentStyle, ref }: Props) {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 14, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
});
