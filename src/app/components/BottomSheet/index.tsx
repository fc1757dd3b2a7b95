import { useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SCREEN_PADDING, spacing } from '../../styles/metrics';
import { SurfaceContext } from '../../styles/surface';
import { Divider } from '../Divider';
import { SheetPanel } from './SheetPanel';
import { useSheetTransition } from './useSheetTransition';

type Props = {
  visible: boolean;
  /** Called for a tap on the scrim, a drag down and Android back. */
  onClose: () => void;
  /** Called once the sheet's modal is gone. Open a following sheet here: iOS presents one modal at a time. */
  onHidden?: () => void;
  title?: string;
  /** Fills the screen and leaves scrolling and padding to `children`, for long lists. */
  fullHeight?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function BottomSheet(props: Props) {
  const { visible, onClose, onHidden } = props;
  const { progress, phase, finishDismissal } = useSheetTransition(visible, onHidden);

  // While it slides out, the sheet keeps its last content, although its owner has usually cleared the data.
  const [lastVisibleProps, setLastVisibleProps] = useState(props);
  if (visible && lastVisibleProps !== props) {
    setLastVisibleProps(props);
  }
  const { title, fullHeight = false, footer, contentStyle, children } = lastVisibleProps;

  if (phase === 'unmounted') {
    return null;
  }
  return (
    <Modal
      visible={phase === 'presented'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title ?? 'Options'}
      onRequestClose={() => onClose()}
      onDismiss={finishDismissal}
    >
      <GestureHandlerRootView style={[styles.fill, !visible && styles.closing]}>
        <SurfaceContext value="card">
          <SheetPanel title={title} fullHeight={fullHeight} progress={progress} onClose={onClose}>
            {fullHeight ? (
              <View style={[styles.fill, contentStyle]}>{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, contentStyle]}
              >
                {children}
              </ScrollView>
            )}
            {!!footer && fullHeight && <Divider />}
            {!!footer && <View style={styles.footer}>{footer}</View>}
          </SheetPanel>
        </SurfaceContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  content: { gap: spacing.lg, paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
