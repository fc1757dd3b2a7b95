import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

type Props = { children: ReactNode };

/** Holds a `ThreadList` and its `Composer`, and keeps both above the keyboard. */
export function ThreadFrame({ children }: Props) {
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.frame}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
