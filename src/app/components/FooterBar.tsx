import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SCREEN_PADDING, spacing } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';

type Props = { children: ReactNode };

/** Holds a screen's main actions below its scrolling content. */
export function FooterBar({ children }: Props) {
  const styles = useStyles();
  return <View style={styles.bar}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
