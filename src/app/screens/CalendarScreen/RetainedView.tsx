import { Activity, useState, type ReactNode } from 'react';

type Props = { visible: boolean; children: ReactNode };

/** Mounts `children` when they are first visible, and afterwards hides them instead of unmounting them. */
export function RetainedView({ visible, children }: Props) {
  const [hasBeenVisible, setHasBeenVisible] = useState(visible);
  if (visible && !hasBeenVisible) setHasBeenVisible(true);

  return hasBeenVisible && <Activity mode={visible ? 'visible' : 'hidden'}>{children}</Activity>;
}
