import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

type Props = { onOpenActions: () => void; style?: StyleProp<ViewStyle>; children: ReactNode };

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Show actions' }];
const LONG_PRESS_MS = 350;

/** Opens an entry's actions on a long press. It is no button, because it can contain links. */
export function EntryPressable({ onOpenActions, style, children }: Props) {
  return (
    <Pressable
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onOpenActions}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={onOpenActions}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
});
