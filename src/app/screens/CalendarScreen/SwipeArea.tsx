import { useLayoutEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { Easing, interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type Props = {
  /** Identifies the content. `onSwipe` must change it. */
  pageKey: string;
  /** `step` is 1 for a swipe to the left, which moves forward in time, and -1 for a swipe to the right. */
  onSwipe: (step: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
const SWIPE_VELOCITY = 500;
/** The content has faded out completely at this offset. */
const FADE_DISTANCE = 160;
const ENTER_DISTANCE = FADE_DISTANCE / 2;
const EXIT_TIMING = { duration: 90 };
const ENTER_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

/** Follows a horizontal drag, fades its content out to that side, and fades the new content in from the other. */
export function SwipeArea({ pageKey, onSwipe, style, children }: Props) {
  const offset = useSharedValue(0);
  /** The step of a swipe whose content has not been rendered yet, otherwise 0. */
  const pendingStep = useSharedValue(0);

  useLayoutEffect(() => {
    const step = pendingStep.get();
    if (step === 0) return;
    pendingStep.set(0);
    offset.set(step * ENTER_DISTANCE);
    offset.set(withTiming(0, ENTER_TIMING));
  }, [pageKey, offset, pendingStep]);

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX / 2);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      if (canceled || (Math.abs(translationX) < SWIPE_DISTANCE && Math.abs(velocityX) < SWIPE_VELOCITY)) {
        offset.set(withTiming(0, ENTER_TIMING));
        return;
      }
      const step = translationX < 0 ? 1 : -1;
      pendingStep.set(step);
      offset.set(withTiming(-step * FADE_DISTANCE, EXIT_TIMING));
      scheduleOnRN(onSwipe, step);
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    opacity: interpolate(Math.abs(offset.get()), [0, FADE_DISTANCE], [1, 0], 'clamp'),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[style, slideStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
