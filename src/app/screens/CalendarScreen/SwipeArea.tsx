import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type Props = {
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
const EXIT_MS = 90;
const ENTER_MS = 200;

/** Follows a horizontal drag, fades its content out to that side, and fades the new content in from the other. */
export function SwipeArea({ onSwipe, style, children }: Props) {
  const offset = useSharedValue(0);

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX / 2);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const settle = withTiming(0, { duration: ENTER_MS, easing: Easing.out(Easing.cubic) });
      if (canceled || (Math.abs(translationX) < SWIPE_DISTANCE && Math.abs(velocityX) < SWIPE_VELOCITY)) {
        offset.set(settle);
        return;
      }
      const step = translationX < 0 ? 1 : -1;
      scheduleOnRN(onSwipe, step);
      offset.set(
        withSequence(
          withTiming(-step * FADE_DISTANCE, { duration: EXIT_MS }),
          withTiming(step * FADE_DISTANCE, { duration: 0 }),
          settle,
        ),
      );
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
