import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

/** iOS dismisses a modal asynchronously, and presents no other modal or system picker until it has finished. */
type Phase = 'presented' | 'dismissing' | 'unmounted';

const OPEN_MS = 240;
const CLOSE_MS = 160;
/** Android never calls a modal's `onDismiss`, and iOS does not for a modal whose screen is not in the window. */
const DISMISSAL_TIMEOUT_MS = Platform.OS === 'android' ? 0 : 200;

/**
 * Animates `progress` between 0 (hidden) and 1 (open), and keeps the modal presented until the sheet has slid out.
 * Reanimated skips the animation when the system asks for reduced motion.
 */
export function useSheetTransition(visible: boolean, onHidden: (() => void) | undefined) {
  const progress = useSharedValue(0);
  const [phase, setPhase] = useState<Phase>(visible ? 'presented' : 'unmounted');
  if (visible && phase !== 'presented') {
    setPhase('presented');
  }

  useEffect(() => {
    progress.set(
      withTiming(visible ? 1 : 0, { duration: visible ? OPEN_MS : CLOSE_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress, visible]);

  function finishDismissal(): void {
    if (phase !== 'dismissing') return;
    setPhase('unmounted');
    onHidden?.();
  }

  const advancePhase = useEffectEvent(() => (phase === 'presented' ? setPhase('dismissing') : finishDismissal()));
  useEffect(() => {
    if (visible || phase === 'unmounted') return;
    const timeout = setTimeout(advancePhase, phase === 'presented' ? CLOSE_MS : DISMISSAL_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [visible, phase]);

  return { progress, phase, finishDismissal };
}
