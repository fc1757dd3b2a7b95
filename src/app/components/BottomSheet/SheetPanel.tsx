import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { radius, SCREEN_PADDING, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { MAX_TITLE_FONT_SCALE } from '../../styles/typography';
import { Text } from '../Text';

type Props = {
  title: string | undefined;
  fullHeight: boolean;
  progress: SharedValue<number>;
  onClose: () => void;
  children: ReactNode;
};

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/** The scrim and the draggable panel. */
export function SheetPanel({ title, fullHeight, progress, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const dragOffset = useSharedValue(0);

  const dragGesture = usePanGesture({
    onUpdate: (event) => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0));
    },
  });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          style={[styles.dismissArea, !fullHeight && styles.fill, { minHeight: insets.top + spacing.xxl }]}
        />
        <Animated.View
          onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
          onAccessibilityEscape={onClose}
          style={[styles.panel, fullHeight && styles.fill, { paddingBottom: insets.bottom }, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              {!!title && (
                <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} numberOfLines={3}>
                  {title}
                </Text>
              )}
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  dismissArea: { outlineStyle: 'solid', outlineWidth: 0 },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { gap: spacing.lg, paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.sm },
  handle: { width: 36, height: 4, alignSelf: 'center', borderRadius: radius.pill, backgroundColor: colors.switchTrack },
}));
