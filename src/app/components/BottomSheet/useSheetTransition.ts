import { useEffect, useEffectEvent, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const OPEN_MS = 240;
const CLOSE_MS = 160;

/**
 * Animates `progress` between 0 (hidden) and 1 (open), and keeps `isMounted` true until the sheet has slid out.
 * Reanimated skips the animation when the system asks for reduced motion.
 */
export function useSheetTransition(visible: boolean, onHidden: (() => void) | undefined) {
  const progress = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    progress.set(
      withTiming(visible ? 1 : 0, { duration: visible ? OPEN_MS : CLOSE_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress, visible]);

  const unmount = useEffectEvent(() => {
    setIsMounted(false);
    onHidden?.();
  });
  const isClosing = isMounted && !visible;
  useEffect(() => {
    const timeout = isClosing ? setTimeout(unmount, CLOSE_MS) : undefined;
    return () => clearTimeout(timeout);
  }, [isClosing]);

  return { progress, isMounted };
}
