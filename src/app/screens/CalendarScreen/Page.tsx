import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

type Props = { visible: boolean; style?: StyleProp<ViewStyle>; children: ReactNode };

const OFFSCREEN_X = -10_000;
/** `inert` also removes a hidden page from a browser's tab order. */
const HIDDEN_PROPS = { 'aria-hidden': true, inert: true };

/**
 * While hidden, renders `children` at low priority and keeps them laid out, so that showing them only needs a paint.
 * `children` should be a memoized component whose props do not change when it becomes visible.
 */
export function Page({ visible, style, children }: Props) {
  const deferredChildren = useDeferredValue(children, null);
  return (
    // `collapsable` keeps the native parent of the children the same in both states.
    <View collapsable={false} {...(!visible && HIDDEN_PROPS)} style={[style, !visible && styles.hidden]}>
      {visible ? children : deferredChildren}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', top: 0, left: 0, right: 0, transform: [{ translateX: OFFSCREEN_X }] },
});
