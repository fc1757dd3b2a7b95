import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Page } from './Page';

type Props = { visible: boolean; children: ReactNode };

/** Mounts `children` when they are first visible, and afterwards hides them instead of unmounting them. */
export function RetainedView({ visible, children }: Props) {
  const [hasBeenVisible, setHasBeenVisible] = useState(visible);
  if (visible && !hasBeenVisible) setHasBeenVisible(true);
  if (!hasBeenVisible) return null;

  return (
    <Page visible={visible} style={StyleSheet.absoluteFill}>
      {children}
    </Page>
  );
}
